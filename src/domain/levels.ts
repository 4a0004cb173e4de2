import type { LevelCode } from './catalog';

/** The numbers by which the Swiss certificates are known. */
export const SWISS_LEVEL_NUMBERS = { L1: 200, L2: 400, L3: 600 } as const;

export function isSwissLevel(level: LevelCode): level is keyof typeof SWISS_LEVEL_NUMBERS {
  return level in SWISS_LEVEL_NUMBERS;
}

/** Returns the lowest Swiss level and the lowest German pool among the ascending `levels`. */
export function getLowestLevels(levels: LevelCode[]): LevelCode[] {
  return [levels.find(isSwissLevel), levels.find((level) => !isSwissLevel(level))].filter(
    (level) => level !== undefined,
  );
}
