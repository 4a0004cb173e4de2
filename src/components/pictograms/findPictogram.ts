import type { Trait, TraitValue } from '~/domain/catalog';

import { APPEARANCE_PICTOGRAMS } from './appearancePictograms';
import { FLOWER_PICTOGRAMS } from './flowerPictograms';
import { FRUIT_PICTOGRAMS } from './fruitPictograms';
import { HABIT_PICTOGRAMS } from './habitPictograms';
import { INFLORESCENCE_PICTOGRAMS } from './inflorescencePictograms';
import { LEAF_PICTOGRAMS } from './leafPictograms';
import type { Pictogram, PictogramsByTrait } from './pictogram';
import { STEM_PICTOGRAMS } from './stemPictograms';

export const PICTOGRAMS: PictogramsByTrait = {
  ...FLOWER_PICTOGRAMS,
  ...INFLORESCENCE_PICTOGRAMS,
  ...LEAF_PICTOGRAMS,
  ...STEM_PICTOGRAMS,
  ...FRUIT_PICTOGRAMS,
  ...HABIT_PICTOGRAMS,
  ...APPEARANCE_PICTOGRAMS,
};

/** Values that concern neither shape nor colour have no pictogram. */
export function findPictogram(trait: Trait, value: TraitValue): Pictogram | undefined {
  return PICTOGRAMS[trait.code]?.[value.code];
}
