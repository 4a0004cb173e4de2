import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '~/domain/catalog';
import type { NamePreference } from '~/domain/commonName';
import type { SpeciesSort } from '~/domain/search/sortSpecies';
import { DEFAULT_SCOPE } from '~/domain/trainer/scope';
import type { SessionSetup } from '~/domain/trainer/sessionSetup';
import type { DeviceLocale, KeyValueStorage } from '~/platform/adapters';

export interface Settings extends NamePreference {
  interfaceLanguage: Language | 'system';
  defaultSort: SpeciesSort;
  theme: 'system' | 'light' | 'dark';
  reminder: { isEnabled: boolean; hour: number; minute: number };
  trainerSetup: SessionSetup;
}

export const SETTINGS_STORAGE_KEY = 'settings';
export const SETTINGS_VERSION = 1;

const DEFAULT_SETTINGS: Settings = {
  interfaceLanguage: 'system',
  nameLanguage: 'de',
  region: 'de',
  defaultSort: 'scientific',
  theme: 'system',
  reminder: { isEnabled: false, hour: 19, minute: 0 },
  trainerSetup: {
    scope: DEFAULT_SCOPE,
    subject: 'species',
    mode: 'mc',
    length: 20,
  },
};

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: SETTINGS_STORAGE_KEY,
    version: SETTINGS_VERSION,
    skipHydration: true,
    // A placeholder until `loadSettings` attaches the device's storage.
    storage: { getItem: () => null, setItem: () => undefined, removeItem: () => undefined },
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

/** Loads the stored settings and saves every later change to `storage`. */
export async function loadSettings(storage: KeyValueStorage, locale: DeviceLocale): Promise<void> {
  const region = locale.regionCode === 'CH' || locale.regionCode === 'LI' ? 'ch' : 'de';
  useSettingsStore.persist.setOptions({
    storage: createJSONStorage(() => storage),
    merge: (storedSettings) => ({
      ...DEFAULT_SETTINGS,
      region,
      ...(storedSettings as Partial<Settings>),
    }),
  });
  await useSettingsStore.persist.rehydrate();
}
