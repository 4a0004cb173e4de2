import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '~/hooks/useAdapters';
import { updateSettings, useSettingsStore } from '~/stores/settingsStore';

export const PERMISSION_QUERY_KEY = ['notificationPermission'];

export function useReminderSwitch() {
  const { t } = useTranslation();
  const { reminders } = useAdapters();
  const queryClient = useQueryClient();
  const isEnabled = useSettingsStore((settings) => settings.reminder.isEnabled);
  const [wasRefused, setWasRefused] = useState(false);
  const { data: hasPermission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.hasPermission(),
    enabled: isEnabled || wasRefused,
  });

  /** Asks for the notification permission, and stays off if it is refused. */
  async function setReminderEnabled(value: boolean): Promise<void> {
    const isGranted =
      value && (await reminders.requestPermission(t('more.reminder.switch')).catch(() => false));
    if (value) queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
    setWasRefused(value && !isGranted);
    updateSettings({ reminder: { ...useSettingsStore.getState().reminder, isEnabled: isGranted } });
  }

  // The user can also withdraw the permission later, in the system's settings.
  const isBlocked = (isEnabled || wasRefused) && hasPermission === false;
  return { isActive: isEnabled && !isBlocked, isBlocked, setReminderEnabled };
}
