import { readOwnLists } from '~/db/user/ownLists';
import { readSpeciesProgress } from '~/db/user/progress';
import {
  readConfusions,
  readDailyTallies,
  readRecallResults,
  readSpeciesTallies,
} from '~/db/user/statistics';
import type { Catalog } from '~/domain/catalog';
import { addDays, type LocalDate } from '~/domain/localDate';
import type { DailyTally } from '~/domain/statistics/accuracy';
import { type ForecastDay, getForecast } from '~/domain/statistics/forecast';
import { getReadiness, type Readiness } from '~/domain/statistics/readiness';
import {
  type ConfusedPair,
  findConfusedPairs,
  findWeakestFamilies,
  type WeakFamily,
} from '~/domain/statistics/weakSpots';
import { type ProgressSummary, summarizeProgress } from '~/domain/trainer/progressSummary';
import { getScopeSpecies, type Scope } from '~/domain/trainer/scope';
import type { SqlConnection } from '~/platform/sqlConnection';

const PERIOD_DAY_COUNT = 30;

export interface Statistics {
  /** The period that every figure based on answers covers. `lastDate` is today. */
  firstDate: LocalDate;
  lastDate: LocalDate;
  summary: ProgressSummary;
  dailyTallies: DailyTally[];
  forecast: ForecastDay[];
  weakestFamilies: WeakFamily[];
  confusedPairs: ConfusedPair[];
  readiness: Readiness;
}

export async function readStatistics(
  connection: SqlConnection,
  scope: Scope,
  catalog: Catalog,
  today: LocalDate,
): Promise<Statistics> {
  const scopeSpecies = getScopeSpecies(scope, catalog, await readOwnLists(connection));
  const speciesIds = scopeSpecies.map(({ id }) => id);
  const period = { firstDate: addDays(today, 1 - PERIOD_DAY_COUNT), lastDate: today };
  const filter = { ...period, speciesIds };
  const progressById = await readSpeciesProgress(connection);
  return {
    ...period,
    summary: summarizeProgress(speciesIds, progressById, today),
    dailyTallies: await readDailyTallies(connection, filter),
    forecast: getForecast(speciesIds, progressById, today),
    weakestFamilies: findWeakestFamilies(
      scopeSpecies,
      await readSpeciesTallies(connection, filter),
    ),
    confusedPairs: findConfusedPairs(await readConfusions(connection, filter), catalog),
    readiness: getReadiness(speciesIds, progressById, await readRecallResults(connection, filter)),
  };
}
