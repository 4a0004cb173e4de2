import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '~/hooks/useAdapters';
import { saveSettings } from '~/stores/settingsStorage';
import { useSettingsStore } from '~/stores/settingsStore';
import { showToast } from '~/stores/toastStore';

/** Saves each change of the settings. One that cannot be saved applies until the next launch. */
export function useSettingsPersistence(): void {
  const { t } = useTranslation();
  const { settingsStorage } = useAdapters();
  useEffect(
    () =>
      useSettingsStore.subscribe((settings) => {
        saveSettings(settingsStorage, settings).catch(() =>
          showToast({ message: t('common.settingsNotSaved') }),
        );
      }),
    [settingsStorage, t],
  );
}
