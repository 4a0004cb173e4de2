import type { SpeciesImage } from '../portraits';

export interface TraitExample {
  valueId: number;
  image: SpeciesImage;
}

export interface TraitHelp {
  explanation: string;
  /** At most one for each value, in the order of the values. */
  examples: TraitExample[];
}
