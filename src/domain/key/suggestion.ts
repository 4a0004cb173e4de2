import type { Trait } from '../catalog';
import type { ValueDistribution } from './valueCounts';

/** Traits that need a lens, a dissection, digging, another season or knowledge of the site. */
export const HARD_TO_OBSERVE_TRAIT_CODES = new Set([
  'life_span',
  'underground_organ',
  'runners',
  'stamen_count',
  'style_count',
  'ovary_position',
  'flower_sex',
  'flowering_stage',
  'receptacle_scales',
  'stigma_count',
  'leaf_persistence',
  'stem_interior',
  'bud_color',
  'habitat',
  'soil_moisture',
  'soil_reaction',
]);

const HARD_TO_OBSERVE_WEIGHT = 0.5;

/** A plant is usually keyed in flower, before it has fruit. */
function isReadilyObservable(trait: Trait): boolean {
  return trait.category !== 'fruit' && !HARD_TO_OBSERVE_TRAIT_CODES.has(trait.code);
}

/** Returns the expected bits of one answer. Species that cannot answer the trait contribute 0. */
function getInformationGain(trait: Trait, candidates: ValueDistribution): number {
  const { speciesCount, remainingCounts, answerWeights } = candidates;
  return trait.values.reduce((gain, { id }) => {
    if (answerWeights[id] === 0) return gain;
    const probability = answerWeights[id] / speciesCount;
    return gain + probability * Math.log2(speciesCount / remainingCounts[id]);
  }, 0);
}

/** Returns the trait that best separates `candidates`, or null if none of `traits` does. */
export function suggestTrait(traits: Trait[], candidates: ValueDistribution): Trait | null {
  let bestTrait: Trait | null = null;
  let bestGain = 0;
  for (const trait of traits) {
    const weight = isReadilyObservable(trait) ? 1 : HARD_TO_OBSERVE_WEIGHT;
    const gain = weight * getInformationGain(trait, candidates);
    if (gain > bestGain) {
      bestTrait = trait;
      bestGain = gain;
    }
  }
  return bestTrait;
}
