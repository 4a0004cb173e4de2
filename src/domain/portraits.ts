import type { LocalizedText, Organ } from './catalog';

export interface Feature {
  organ: Organ;
  text: string;
}

export interface SpeciesImage {
  id: number;
  speciesId: number;
  file: string;
  kind: 'photo' | 'plate' | 'drawing';
  organ: string | null;
  caption: LocalizedText;
  credit: string;
  license: string;
  sourceUrl: string | null;
  isQuizImage: boolean;
  width: number;
  height: number;
  placeholderColor: string;
}

export interface SpeciesPortrait {
  keyFeatures: Feature[];
  morphology: string;
  facts: string;
  warning: string | null;
  heightMinCm: number;
  heightMaxCm: number;
  floweringFirstMonth: number;
  floweringLastMonth: number;
  redListCh: string | null;
  redListDe: string | null;
  originCh: string | null;
  originDe: string | null;
}

export interface TaxonPortrait {
  intro: string;
  features: Feature[];
  images: SpeciesImage[];
}

/** One character in which a species and another one differ. */
export interface Difference {
  character: string;
  ownState: string;
  otherState: string;
}

export interface Lookalike {
  otherSpeciesId: number;
  isDangerous: boolean;
  differences: Difference[];
}
