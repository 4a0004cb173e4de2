export const LEVEL_CODES = ['L1', 'L2', 'L3', 'BRONZE', 'SILVER'] as const;
export type LevelCode = (typeof LEVEL_CODES)[number];

export type Language = 'de' | 'en';
export type LocalizedText = Record<Language, string>;

/** The part of a plant that a trait or a feature describes. */
export const ORGANS = ['flower', 'leaf', 'stem', 'fruit', 'habit', 'habitat'] as const;
export type Organ = (typeof ORGANS)[number];

export interface ExamFormat {
  questionCount: number;
  timeLimitSeconds: number;
  speciesPoints: number;
  /** Awarded in place of `speciesPoints` if only the genus is right. */
  genusPoints: number;
  familyPoints: number;
  passPercent: number;
  distinctionPercent: number;
  acceptsGermanNames: boolean;
  /** The real exam's format is not fully known. */
  isPractice: boolean;
}

export interface Level {
  code: LevelCode;
  certificateName: string;
  speciesCount: number;
  isApproximate: boolean;
  examFormat: ExamFormat;
}

export type TaxonRank = 'family' | 'genus';

/** A family or a genus. Its id is not stable across packs; user records store its name. */
export interface Taxon {
  rank: TaxonRank;
  id: number;
  scientificName: string;
  synonyms: string[];
  commonName: LocalizedText;
  /** The levels of its member species. */
  levels: LevelCode[];
  speciesIds: number[];
}

export interface Species {
  id: number;
  scientificName: string;
  author: string | null;
  /** The name in Germany's checklist, where it differs from `scientificName`. */
  germanChecklistName: string | null;
  synonyms: string[];
  commonNameDe: string;
  commonNameDeCh: string;
  commonNameEn: string | null;
  family: Taxon;
  genus: Taxon;
  levels: LevelCode[];
  isToxic: boolean;
  thumbnailFile: string;
  traitValueIds: number[];
  inapplicableTraitIds: number[];
}

export interface TraitValue {
  id: number;
  traitId: number;
  code: string;
  label: LocalizedText;
}

export interface Trait {
  id: number;
  code: string;
  category: Organ;
  label: LocalizedText;
  values: TraitValue[];
  /** The trait applies to a plant that holds one of these values for each trait among them. */
  conditionValueIds: number[];
}

/** The part of the content that is held in memory. Long texts and images are read on demand. */
export interface Catalog {
  levels: Record<LevelCode, Level>;
  /** In the order of their scientific names, like `families` and `genera`. */
  species: Species[];
  speciesById: ReadonlyMap<number, Species>;
  families: Taxon[];
  genera: Taxon[];
  traits: Trait[];
}

export function getTaxa(catalog: Catalog, rank: TaxonRank): Taxon[] {
  return rank === 'family' ? catalog.families : catalog.genera;
}

export function findTaxon(
  catalog: Catalog,
  rank: TaxonRank,
  scientificName: string,
): Taxon | undefined {
  return getTaxa(catalog, rank).find((taxon) => taxon.scientificName === scientificName);
}

/** Skips ids that the installed pack lacks: user records outlive the species they refer to. */
export function getSpeciesByIds(catalog: Catalog, speciesIds: readonly number[]): Species[] {
  return speciesIds.flatMap((id) => catalog.speciesById.get(id) ?? []);
}

export function getLevelSpecies(catalog: Catalog, level: LevelCode): Species[] {
  return catalog.species.filter((species) => species.levels.includes(level));
}

export function getHeldValues(species: Species, trait: Trait): TraitValue[] {
  return trait.values.filter(({ id }) => species.traitValueIds.includes(id));
}
