interface DailyReminder {
  hour: number;
  minute: number;
  title: string;
  body: string;
  /** The name under which Android's settings list the reminder. */
  channelName: string;
}

/** The app's one local notification. */
export interface Reminders {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Resolves with true if notifications are permitted. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the scheduled reminder. */
  scheduleDailyReminder(reminder: DailyReminder): Promise<void>;
  cancelDailyReminder(): Promise<void>;
}
