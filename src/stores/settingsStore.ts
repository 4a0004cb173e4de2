import { create } from 'zustand';

import type { Language } from '~/domain/catalog';
import type { NamePreference } from '~/domain/commonName';
import type { SpeciesSort } from '~/domain/search/sortSpecies';
import { DEFAULT_SCOPE } from '~/domain/trainer/scope';
import type { SessionSetup } from '~/domain/trainer/sessionSetup';

export interface Settings extends NamePreference {
  interfaceLanguage: Language | 'system';
  defaultSort: SpeciesSort;
  theme: 'system' | 'light' | 'dark';
  reminder: { isEnabled: boolean; hour: number; minute: number };
  trainerSetup: SessionSetup;
}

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

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
