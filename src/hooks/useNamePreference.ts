import { useShallow } from 'zustand/react/shallow';

import type { NamePreference } from '~/domain/commonName';
import { useSettingsStore } from '~/stores/settingsStore';

export function useNamePreference(): NamePreference {
  return useSettingsStore(useShallow(({ nameLanguage, region }) => ({ nameLanguage, region })));
}
