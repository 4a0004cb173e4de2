import {
  formatHeightRange,
  getCountryStatus,
  getOtherCommonNames,
  isMonthInPeriod,
} from './speciesProfile';

it.each([
  [10, 25, 'en', '10–25\u00a0cm'],
  [50, 350, 'de', '0,5–3,5\u00a0m'],
  [1, 1, 'en', '1\u00a0cm'],
])('formats %i to %i cm in %s as %s', (minCm, maxCm, language, expected) => {
  expect(formatHeightRange(minCm, maxCm, language)).toBe(expected);
});

it('continues a flowering period across the new year', () => {
  expect([11, 12, 1, 3, 4].map((month) => isMonthInPeriod(month, 12, 3))).toEqual([
    false,
    true,
    true,
    true,
    false,
  ]);
});

it("decodes a status with its own country's codes", () => {
  const portrait = { originCh: 'N', redListCh: 'VU', originDe: 'I', redListDe: 'V' };

  expect([getCountryStatus(portrait, 'ch'), getCountryStatus(portrait, 'de')]).toEqual([
    { origin: 'neophyte', redList: 'vulnerable' },
    { origin: 'nativeOrArchaeophyte', redList: 'nearThreatened' },
  ]);
});

it('gives no status for a missing or unknown code', () => {
  expect(getCountryStatus({ originDe: 'F', redListDe: null }, 'de')).toEqual({});
});

it('omits a common name that differs from the shown one only in ß and ss', () => {
  const species = {
    commonNameDe: 'Weiß-Klee',
    commonNameDeCh: 'Weiss-Klee',
    commonNameEn: 'White Clover',
  };

  expect(getOtherCommonNames(species, 'Weiß-Klee')).toEqual(['White Clover']);
});
