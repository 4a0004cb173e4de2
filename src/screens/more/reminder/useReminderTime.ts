import { useSettingsStore } from '~/stores/settingsStore';

/** Returns the reminder's time of day as a `Date`, for pickers and formatters. */
export function useReminderTime(): Date {
  const { hour, minute } = useSettingsStore((settings) => settings.reminder);
  // A fixed day, because today may skip that hour for daylight saving time.
  return new Date(2020, 0, 15, hour, minute);
}
