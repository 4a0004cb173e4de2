import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders } from '../reminders';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

// Scheduling takes two native calls, and a cancellation must not run between them.
const mutex = new Mutex();

/** Creates the channel, or renames it if it exists. */
async function setAndroidChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const reminders: Reminders = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission: async (channelName) => {
    // Android 13 shows the permission prompt only once a channel exists.
    await setAndroidChannel(channelName);
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  scheduleDailyReminder: ({ hour, minute, title, body, channelName }) =>
    mutex.runExclusive(async () => {
      await setAndroidChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour,
          minute,
        },
      });
    }),
  cancelDailyReminder: () =>
    mutex.runExclusive(() => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)),
};
