import { cacheStepsPerCatalog } from '../cachePerCatalog';
import type { Catalog, Species } from '../catalog';
import { foldName } from '../foldName';
import { groupBy } from '../groupBy';
import { isOneTypoApart } from '../names/isOneTypoApart';
import { buildNameIndex } from '../names/nameIndex';
import { foldScientificName, parseScientificName } from '../names/parseScientificName';
import { mapInSteps, type Steps } from '../steps';

export interface SpeciesLookup {
  /** Returns the species that have `text` as a scientific name, synonym or common name. */
  findExact: (text: string) => Species[];
  /** Returns the species that `text` names with a typo, an abbreviated genus or another subspecies. */
  findSimilar: (text: string) => Species[];
  findGenusMembers: (text: string) => Species[];
  isGenusWord: (word: string) => boolean;
}

interface NameEntry {
  key: string;
  species: Species;
}

const NON_ASCII = /[^ -~]/g;
// In a key of MIN_TYPO_KEY_LENGTH, one typo leaves the prefix or the suffix intact.
const AFFIX_LENGTH = 3;
const MIN_TYPO_KEY_LENGTH = 2 * AFFIX_LENGTH + 1;

/** Blanks what a wrong encoding destroys, so that "B\uFFFDrlauch" and "Bärlauch" are equal. */
function replaceNonAscii(text: string): string {
  return text.replace(NON_ASCII, ' ');
}

function getCommonNameKeys({ commonNameDe, commonNameDeCh, commonNameEn }: Species): string[] {
  const names = [commonNameDe, commonNameDeCh, commonNameDe.replace(/ß/g, 'ss'), commonNameEn];
  return Array.from(new Set(names)).flatMap((name) =>
    name ? [foldName(name), foldName(replaceNonAscii(name))] : [],
  );
}

function* buildEntries(
  catalog: Catalog,
  getKeys: (species: Species) => string[],
): Steps<NameEntry[]> {
  const entriesBySpecies = yield* mapInSteps(catalog.species, (species) =>
    Array.from(new Set(getKeys(species)), (key) => ({ key, species })),
  );
  return entriesBySpecies.flat();
}

function createFinder(entries: NameEntry[]): (key: string) => Species[] {
  const entriesByKey = groupBy(entries, ({ key }) => key);
  return (key) => entriesByKey.get(key)?.map(({ species }) => species) ?? [];
}

function* buildTypoFinder(entries: NameEntry[]): Steps<(key: string) => Species[]> {
  const entriesByPrefix = groupBy(entries, ({ key }) => key.slice(0, AFFIX_LENGTH));
  yield;
  const entriesBySuffix = groupBy(entries, ({ key }) => key.slice(-AFFIX_LENGTH));
  return (key) => {
    if (key.length < MIN_TYPO_KEY_LENGTH) return [];
    return (entriesByPrefix.get(key.slice(0, AFFIX_LENGTH)) ?? [])
      .concat(entriesBySuffix.get(key.slice(-AFFIX_LENGTH)) ?? [])
      .filter(
        (entry) => Math.abs(entry.key.length - key.length) <= 1 && isOneTypoApart(key, entry.key),
      )
      .map(({ species }) => species);
  };
}

export const buildSpeciesLookup = cacheStepsPerCatalog(function* (catalog): Steps<SpeciesLookup> {
  const { species: speciesNames, genus: genusNames } = yield* buildNameIndex(catalog);
  const partsBySpecies = new Map(
    yield* mapInSteps(catalog.species, (species) => {
      const parts = speciesNames.scientific.getNames(species).map(parseScientificName);
      return [species, parts] as const;
    }),
  );
  const buildScientificEntries = (getKey: (parts: string[]) => string) =>
    buildEntries(catalog, (species) => partsBySpecies.get(species)!.map(getKey));

  const commonEntries = yield* buildEntries(catalog, getCommonNameKeys);
  const findByCommonKey = createFinder(commonEntries);
  const findByGenusWord = createFinder(yield* buildScientificEntries(([genus]) => genus));
  const findByBinomial = createFinder([
    ...(yield* buildScientificEntries(([genus, epithet]) => `${genus} ${epithet}`)),
    ...(yield* buildScientificEntries(([genus, epithet]) => `${genus[0]} ${epithet}`)),
  ]);
  const findByTypo = yield* buildTypoFinder([
    ...(yield* buildScientificEntries((parts) => parts.join(''))),
    ...commonEntries,
  ]);

  function findExact(text: string): Species[] {
    const scientificHits = speciesNames.scientific.findItems(text);
    if (scientificHits.length > 0) return scientificHits;
    const commonHits = findByCommonKey(foldName(text));
    if (commonHits.length > 0) return commonHits;
    const asciiText = replaceNonAscii(text);
    if (asciiText === text) return [];
    return [
      ...speciesNames.scientific.findItems(asciiText),
      ...findByCommonKey(foldName(asciiText)),
    ];
  }

  function findSimilar(text: string): Species[] {
    const parts = parseScientificName(text);
    const keys = Array.from(new Set([parts.join(''), foldName(text)]));
    return [...findByBinomial(parts.slice(0, 2).join(' ')), ...keys.flatMap(findByTypo)];
  }

  function findGenusMembers(text: string): Species[] {
    return [...genusNames.scientific.findItems(text), ...genusNames.german.findItems(text)]
      .flatMap(({ speciesIds }) => speciesIds)
      .map((speciesId) => catalog.speciesById.get(speciesId)!);
  }

  function isGenusWord(word: string): boolean {
    return findByGenusWord(foldScientificName(word)).length > 0;
  }

  return { findExact, findSimilar, findGenusMembers, isGenusWord };
});
