/** A calendar date as `YYYY-MM-DD`. Two of them compare like their strings. */
export type LocalDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

export function toLocalDate(time: Date): LocalDate {
  return formatUtcDate(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));
}

/** Returns noon of `date` in the device's time zone, for formatters and pickers. */
export function toLocalNoon(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

// The arithmetic runs in UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

function formatUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}
