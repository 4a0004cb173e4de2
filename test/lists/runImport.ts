import { completeSteps } from '~/domain/steps';
import { previewImport } from '~/services/lists/previewImport';

export function runImport(input, catalog) {
  return completeSteps(previewImport(input, catalog));
}

/** Returns "Name" for a matched row, "Name | Name?" if ambiguous and "unmatched: text". */
export function describeImport(input, catalog) {
  return runImport(input, catalog).map(({ status, candidates, cells }) => {
    const names = candidates.map(({ scientificName }) => scientificName).join(' | ');
    if (status === 'unmatched') return `unmatched: ${cells.join(';')}`;
    return status === 'matched' ? names : `${names}?`;
  });
}
