import { addDays, type LocalDate } from '../localDate';
import type { Progress } from '../trainer/leitner';

const FORECAST_DAY_COUNT = 14;

export interface ForecastDay {
  localDate: LocalDate;
  dueCount: number;
}

/** Counts each species on the day of its next review. Overdue species count for `today`. */
export function getForecast(
  speciesIds: readonly number[],
  progressById: ReadonlyMap<number, Progress>,
  today: LocalDate,
): ForecastDay[] {
  const dueDates = speciesIds
    .flatMap((id) => progressById.get(id)?.dueAt ?? [])
    .map((dueAt) => (dueAt < today ? today : dueAt));
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const localDate = addDays(today, dayIndex);
    return { localDate, dueCount: dueDates.filter((dueAt) => dueAt === localDate).length };
  });
}
