import type { DeviceLocale, KeyValueStorage } from '~/platform/adapters';

import { pickValidSettings } from './settingsSchema';
import { type Settings, updateSettings } from './settingsStore';

export const SETTINGS_STORAGE_KEY = 'settings';

async function readSettings(storage: KeyValueStorage): Promise<Partial<Settings>> {
  return pickValidSettings(JSON.parse((await storage.getItem(SETTINGS_STORAGE_KEY)) ?? '{}'));
}

/** Never rejects: a setting that is absent, invalid or unreadable keeps its default. */
export async function loadSettings(storage: KeyValueStorage, locale: DeviceLocale): Promise<void> {
  const region = locale.regionCode === 'CH' || locale.regionCode === 'LI' ? 'ch' : 'de';
  updateSettings({ region, ...(await readSettings(storage).catch(() => ({}))) });
}

export function saveSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
}
