import { previewImport } from '~/services/lists/previewImport';

export function runImport(input, catalog) {
  const steps = previewImport(input, catalog);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Returns "Name" for a matched row, "Name | Name?" if ambiguous and "unmatched: text". */
export function describeImport(input, catalog) {
  return runImport(input, catalog).map(({ status, candidates, cells }) => {
    const names = candidates.map(({ scientificName }) => scientificName).join(' | ');
    if (status === 'unmatched') return `unmatched: ${cells.join(';')}`;
    return status === 'matched' ? names : `${names}?`;
  });
}
