import { cachePerCatalog } from '../cachePerCatalog';
import type { Catalog, Species, Taxon } from '../catalog';
import { foldName } from '../foldName';
import { groupBy } from '../groupBy';
import { foldScientificName } from './parseScientificName';

/** The valid names of one kind, such as the species' scientific names. */
export interface NameTable<Item> {
  foldText: (text: string) => string;
  getNames: (item: Item) => string[];
  /** Returns the items that have exactly this name, once folded. */
  findItems: (text: string) => Item[];
}

export interface NameTables<Item> {
  scientific: NameTable<Item>;
  german: NameTable<Item>;
}

function createNameTable<Item>(
  items: Item[],
  foldText: (text: string) => string,
  getNames: (item: Item) => string[],
): NameTable<Item> {
  const entries = items.flatMap((item) =>
    Array.from(new Set(getNames(item).map(foldText)), (key) => ({ key, item })),
  );
  const entriesByKey = groupBy(entries, ({ key }) => key);
  const findItems = (text: string) =>
    (entriesByKey.get(foldText(text)) ?? []).map(({ item }) => item);
  return { foldText, getNames, findItems };
}

function getBinomial(species: Species): string {
  return species.scientificName.split(' ', 2).join(' ');
}

function createSpeciesTables(catalog: Catalog): NameTables<Species> {
  const speciesByBinomial = groupBy(catalog.species, getBinomial);
  const getScientificNames = (species: Species) => {
    const names = [species.scientificName, ...species.synonyms];
    if (species.germanChecklistName) names.push(species.germanChecklistName);
    // The only listed subspecies of a species also answers to the name of the species.
    const binomial = getBinomial(species);
    const isSoleSubspecies =
      binomial !== species.scientificName && speciesByBinomial.get(binomial)!.length === 1;
    return isSoleSubspecies ? [...names, binomial] : names;
  };
  return {
    scientific: createNameTable(catalog.species, foldScientificName, getScientificNames),
    german: createNameTable(catalog.species, foldName, (species) => [
      species.commonNameDe,
      species.commonNameDeCh,
    ]),
  };
}

function createTaxonTables(taxa: Taxon[]): NameTables<Taxon> {
  return {
    scientific: createNameTable(taxa, foldScientificName, (taxon) => [
      taxon.scientificName,
      ...taxon.synonyms,
    ]),
    // A German name can list alternatives: "Mehlbeere, Eberesche".
    german: createNameTable(taxa, foldName, ({ commonName }) => [
      commonName.de,
      ...commonName.de.split(/, | und /),
    ]),
  };
}

export const getNameIndex = cachePerCatalog((catalog) => ({
  species: createSpeciesTables(catalog),
  family: createTaxonTables(catalog.families),
  genus: createTaxonTables(catalog.genera),
}));
