import type { Language, Species, Taxon } from './catalog';

export type Region = 'ch' | 'de';

export interface NamePreference {
  nameLanguage: Language;
  region: Region;
}

/** Returns the name to display. A species without an English name shows its German one. */
export function getCommonName(species: Species, { nameLanguage, region }: NamePreference): string {
  const germanName = region === 'ch' ? species.commonNameDeCh : species.commonNameDe;
  return nameLanguage === 'en' ? (species.commonNameEn ?? germanName) : germanName;
}

export function getTaxonCommonName(taxon: Taxon, { nameLanguage, region }: NamePreference): string {
  const name = taxon.commonName[nameLanguage];
  return region === 'ch' ? name.replace(/ß/g, 'ss') : name;
}
