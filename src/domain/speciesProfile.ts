import {
  type Catalog,
  getHeldValues,
  getSpeciesByIds,
  type Language,
  type Species,
  type TraitValue,
} from './catalog';
import type { Region } from './commonName';
import { foldName } from './foldName';
import { groupBy } from './groupBy';
import type { SpeciesPortrait } from './portraits';

/** Switzerland uses the IUCN codes, Germany its own. */
const RED_LIST_CATEGORIES = {
  ch: {
    RE: 'extinct',
    CR: 'criticallyEndangered',
    EN: 'endangered',
    VU: 'vulnerable',
    NT: 'nearThreatened',
    LC: 'leastConcern',
    DD: 'dataDeficient',
  },
  de: {
    0: 'extinct',
    1: 'criticallyEndangered',
    2: 'endangered',
    3: 'vulnerable',
    G: 'threatened',
    R: 'extremelyRare',
    V: 'nearThreatened',
    '*': 'leastConcern',
    D: 'dataDeficient',
    nb: 'notEvaluated',
  },
} as const;

/** Germany's checklist does not separate natives from archaeophytes. */
const ORIGINS = {
  ch: {
    I: 'native',
    A: 'archaeophyte',
    N: 'neophyte',
    'I/A': 'nativeOrArchaeophyte',
    'I/N': 'nativeOrNeophyte',
    'A/N': 'archaeophyteOrNeophyte',
  },
  de: { I: 'nativeOrArchaeophyte', N: 'neophyte', U: 'casual' },
} as const;

const MIN_CM_SHOWN_AS_METRES = 300;

function decodeStatus<Value>(
  tables: Record<Region, Partial<Record<string, Value>>>,
  region: Region,
  code: string | null,
): Value | undefined {
  return code === null ? undefined : tables[region][code];
}

/** A missing or unknown code gives undefined. */
export function getCountryStatus(portrait: SpeciesPortrait, region: Region) {
  const isSwiss = region === 'ch';
  return {
    origin: decodeStatus(ORIGINS, region, isSwiss ? portrait.originCh : portrait.originDe),
    redList: decodeStatus(
      RED_LIST_CATEGORIES,
      region,
      isSwiss ? portrait.redListCh : portrait.redListDe,
    ),
  };
}

export function formatHeightRange(minCm: number, maxCm: number, language: Language): string {
  const [divisor, unit] = maxCm >= MIN_CM_SHOWN_AS_METRES ? [100, 'm'] : [1, 'cm'];
  const bounds = minCm === maxCm ? [maxCm] : [minCm, maxCm];
  return `${bounds.map((cm) => (cm / divisor).toLocaleString(language)).join('–')}\u00a0${unit}`;
}

/** Months run from 1 to 12. A period whose first month is the later one spans the new year. */
export function isMonthInPeriod(month: number, firstMonth: number, lastMonth: number): boolean {
  return firstMonth <= lastMonth
    ? month >= firstMonth && month <= lastMonth
    : month >= firstMonth || month <= lastMonth;
}

export function getSpeciesTraitValues(
  catalog: Catalog,
  species: Species,
  traitCode: string,
): TraitValue[] {
  const trait = catalog.traits.find(({ code }) => code === traitCode);
  return trait ? getHeldValues(species, trait) : [];
}

export function getSynonyms({ germanChecklistName, synonyms }: Species): string[] {
  return Array.from(new Set(germanChecklistName ? [germanChecklistName, ...synonyms] : synonyms));
}

/** Returns the common names besides `shownName`, without those that differ only in ß and ss. */
export function getOtherCommonNames(species: Species, shownName: string): string[] {
  const names = [shownName, species.commonNameDe, species.commonNameDeCh, species.commonNameEn];
  const namesByKey = groupBy(
    names.filter((name) => name !== null),
    foldName,
  );
  return Array.from(namesByKey.values(), ([name]) => name).slice(1);
}

/** Returns the other species of the genus, then the rest of the family. */
export function getRelatives(catalog: Catalog, species: Species): Species[] {
  const speciesIds = new Set([...species.genus.speciesIds, ...species.family.speciesIds]);
  speciesIds.delete(species.id);
  return getSpeciesByIds(catalog, Array.from(speciesIds));
}
