import type { Catalog, Species } from '../catalog';
import { getSpeciesIndexesByValueId } from '../traitIndex';

export const DISTRACTOR_COUNT = 4;
// A similarity is at most 1, so this bonus ranks the scope above everything else.
const SCOPE_BONUS = 2;

export interface DistractorInput {
  target: Species;
  catalog: Catalog;
  scopeSpeciesIds: ReadonlySet<number>;
  /** The text of a species' option. No two options of a question share it. */
  getOptionName: (species: Species) => string;
}

/**
 * Returns the four species whose trait values are most similar (Jaccard) to the target's, most
 * similar first. Species in scope come before all others. Ties go to the target's genus, then to its
 * family, then to the lowest id.
 */
export function chooseDistractors(input: DistractorInput): Species[] {
  const { target, catalog, scopeSpeciesIds, getOptionName } = input;
  const scores = computeSimilarities(target, catalog).map(
    (similarity, index) =>
      similarity + (scopeSpeciesIds.has(catalog.species[index].id) ? SCOPE_BONUS : 0),
  );

  const distractors: Species[] = [];
  const usedNames = new Set([getOptionName(target)]);
  while (distractors.length < DISTRACTOR_COUNT) {
    let best: Species | undefined;
    let bestScore = -1;
    for (let index = 0; index < scores.length; index++) {
      if (scores[index] < bestScore) continue;
      const candidate = catalog.species[index];
      if (scores[index] === bestScore && compareTied(target, candidate, best!) > 0) continue;
      if (usedNames.has(getOptionName(candidate))) continue;
      best = candidate;
      bestScore = scores[index];
    }
    if (!best) break;
    distractors.push(best);
    usedNames.add(getOptionName(best));
  }
  return distractors;
}

/** Returns the Jaccard similarity of `target` to each of `catalog.species`; 0 for two empty sets. */
function computeSimilarities(target: Species, catalog: Catalog): number[] {
  const indexesByValueId = getSpeciesIndexesByValueId(catalog);
  const sharedCounts = new Array<number>(catalog.species.length).fill(0);
  for (const valueId of target.traitValueIds) {
    const speciesIndexes = indexesByValueId[valueId];
    for (let index = 0; index < speciesIndexes.length; index++) {
      sharedCounts[speciesIndexes[index]]++;
    }
  }
  return catalog.species.map((species, index) => {
    const sharedCount = sharedCounts[index];
    const unionSize = target.traitValueIds.length + species.traitValueIds.length - sharedCount;
    return unionSize === 0 ? 0 : sharedCount / unionSize;
  });
}

function compareTied(target: Species, a: Species, b: Species): number {
  return getTaxonomicDistance(target, a) - getTaxonomicDistance(target, b) || a.id - b.id;
}

function getTaxonomicDistance(target: Species, species: Species): number {
  if (species.genus.id === target.genus.id) return 0;
  return species.family.id === target.family.id ? 1 : 2;
}
