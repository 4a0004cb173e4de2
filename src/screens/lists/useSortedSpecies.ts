import { useMemo } from 'react';

import type { Species } from '~/domain/catalog';
import { sortSpecies } from '~/domain/search/sortSpecies';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useSettingsStore } from '~/stores/settingsStore';

/** Returns `species` in the user's default order. */
export function useSortedSpecies(species: readonly Species[]): Species[] {
  const sort = useSettingsStore((settings) => settings.defaultSort);
  const namePreference = useNamePreference();
  return useMemo(() => sortSpecies(species, sort, namePreference), [species, sort, namePreference]);
}
