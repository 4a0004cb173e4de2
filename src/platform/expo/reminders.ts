import * as Notifications from 'expo-notifications';

import type { Reminders } from '../reminders';

const REMINDER_ID = 'daily-reminder';

export const reminders: Reminders = {
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
  scheduleDailyReminder: async ({ hour, minute, title, body }) => {
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, hour, minute },
    });
  },
  cancelDailyReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
};
