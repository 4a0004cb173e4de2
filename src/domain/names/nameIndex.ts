import { cacheStepsPerCatalog } from '../cachePerCatalog';
import type { Catalog, Species, Taxon } from '../catalog';
import { foldName } from '../foldName';
import { groupBy } from '../groupBy';
import { completeSteps, mapInSteps, type Steps } from '../steps';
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

function* buildNameTable<Item>(
  items: Item[],
  foldText: (text: string) => string,
  getNames: (item: Item) => string[],
): Steps<NameTable<Item>> {
  const entries = yield* mapInSteps(items, (item) =>
    Array.from(new Set(getNames(item).map(foldText)), (key) => ({ key, item })),
  );
  const entriesByKey = groupBy(entries.flat(), ({ key }) => key);
  const findItems = (text: string) =>
    (entriesByKey.get(foldText(text)) ?? []).map(({ item }) => item);
  return { foldText, getNames, findItems };
}

function getBinomial(species: Species): string {
  return species.scientificName.split(' ', 2).join(' ');
}

function* buildSpeciesTables(catalog: Catalog): Steps<NameTables<Species>> {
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
    scientific: yield* buildNameTable(catalog.species, foldScientificName, getScientificNames),
    german: yield* buildNameTable(catalog.species, foldName, (species) => [
      species.commonNameDe,
      species.commonNameDeCh,
    ]),
  };
}

function* buildTaxonTables(taxa: Taxon[]): Steps<NameTables<Taxon>> {
  return {
    scientific: yield* buildNameTable(taxa, foldScientificName, (taxon) => [
      taxon.scientificName,
      ...taxon.synonyms,
    ]),
    // A German name can list alternatives: "Mehlbeere, Eberesche".
    german: yield* buildNameTable(taxa, foldName, ({ commonName }) => [
      commonName.de,
      ...commonName.de.split(/, | und /),
    ]),
  };
}

export const buildNameIndex = cacheStepsPerCatalog(function* (catalog) {
  return {
    species: yield* buildSpeciesTables(catalog),
    family: yield* buildTaxonTables(catalog.families),
    genus: yield* buildTaxonTables(catalog.genera),
  };
});

export function getNameIndex(catalog: Catalog) {
  return completeSteps(buildNameIndex(catalog));
}
