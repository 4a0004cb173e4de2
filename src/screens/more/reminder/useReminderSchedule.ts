import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '~/hooks/useAdapters';
import { useOnForeground } from '~/hooks/useOnForeground';
import { useSettingsStore } from '~/stores/settingsStore';
import { showToast } from '~/stores/toastStore';

import { PERMISSION_QUERY_KEY, useReminderSwitch } from './useReminderSwitch';

/** Keeps the system's notification in step with the setting, the permission and the language. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { reminders } = useAdapters();
  const queryClient = useQueryClient();
  const { hour, minute } = useSettingsStore((settings) => settings.reminder);
  const { isActive } = useReminderSwitch();

  useOnForeground(() => void queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }));

  // `t` changes with the language.
  useEffect(() => {
    const update = isActive
      ? reminders.scheduleDailyReminder({
          hour,
          minute,
          title: t('more.reminder.notificationTitle'),
          body: t('more.reminder.notificationBody'),
          channelName: t('more.reminder.switch'),
        })
      : reminders.cancelDailyReminder();
    update.catch(() => showToast({ message: t('more.reminder.scheduleFailed') }));
  }, [reminders, isActive, hour, minute, t]);
}
