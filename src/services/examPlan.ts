import { readCachedTarget, readExamDate, writeCachedTarget } from '~/db/user/examDates';
import { readOwnLists } from '~/db/user/ownLists';
import { readSpeciesProgress } from '~/db/user/progress';
import { readDailyTallies } from '~/db/user/statistics';
import type { UserDatabase } from '~/db/user/userDatabase';
import type { Catalog } from '~/domain/catalog';
import { type DailyTarget, findDailyTarget } from '~/domain/exam/dailyTarget';
import { countDaysBetween, type LocalDate } from '~/domain/localDate';
import { sumTallies } from '~/domain/statistics/accuracy';
import { getScopeSpecies, type Scope } from '~/domain/trainer/scope';
import type { SqlConnection } from '~/platform/sqlConnection';

import { runInSlices } from './runInSlices';

export interface ExamPlan {
  scope: Scope;
  speciesIds: number[];
  today: LocalDate;
  examDate: LocalDate;
  /** Days until the exam: 0 on its day, negative afterwards. */
  dayCount: number;
  /** Today's answers about `speciesIds`, from sessions of any scope. */
  answeredTodayCount: number;
}

/** Resolves with null if `scope` has no exam date. */
export async function readExamPlan(
  connection: SqlConnection,
  scope: Scope,
  catalog: Catalog,
  today: LocalDate,
): Promise<ExamPlan | null> {
  const examDate = await readExamDate(connection, scope);
  if (examDate === null) return null;
  const lists = await readOwnLists(connection);
  const speciesIds = getScopeSpecies(scope, catalog, lists).map(({ id }) => id);
  const filter = { speciesIds, firstDate: today, lastDate: today };
  const { answerCount } = sumTallies(await readDailyTallies(connection, filter));
  const dayCount = countDaysBetween(today, examDate);
  return { scope, speciesIds, today, examDate, dayCount, answeredTodayCount: answerCount };
}

export function needsDailyTarget({ dayCount, speciesIds }: ExamPlan): boolean {
  return dayCount > 0 && speciesIds.length > 0;
}

/** Returns how much of `target` is done, from 0 to 1. */
export function getTargetFraction(plan: ExamPlan, target: DailyTarget): number {
  return Math.min(1, plan.answeredTodayCount / target.questionCount);
}

/** Leaves out the progress, so that the target stays fixed while the learner works through it. */
export function formatTargetCacheKey({ today, examDate, speciesIds }: ExamPlan): string {
  return `${today}/${examDate}/${speciesIds.join(',')}`;
}

/** Reads the day's target, or computes and stores it. */
export async function loadDailyTarget(
  plan: ExamPlan,
  userDatabase: UserDatabase,
  signal: AbortSignal,
): Promise<DailyTarget> {
  const cacheKey = formatTargetCacheKey(plan);
  const cachedTarget = await userDatabase.read((connection) =>
    readCachedTarget(connection, plan.scope, cacheKey),
  );
  if (cachedTarget) return cachedTarget;

  const progressById = await userDatabase.read(readSpeciesProgress);
  const target = await runInSlices(findDailyTarget({ ...plan, progressById }), signal);
  // The target is valid without its cache entry, for instance when storage is full.
  await userDatabase
    .write((connection) => writeCachedTarget(connection, plan.scope, cacheKey, target))
    .catch(() => undefined);
  return target;
}
