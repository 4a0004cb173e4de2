export interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
}

/** The app's one local notification. */
export interface Reminders {
  /** Resolves with true if notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleDailyReminder(reminder: DailyReminder): Promise<void>;
  cancelDailyReminder(): Promise<void>;
}
