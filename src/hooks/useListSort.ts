import { useState } from 'react';

import type { SpeciesSort } from '~/domain/search/sortSpecies';
import { useSettingsStore } from '~/stores/settingsStore';

/** A list's sort order. It starts from the default setting, and returns to it when that changes. */
export function useListSort(): [SpeciesSort, (sort: SpeciesSort) => void] {
  const defaultSort = useSettingsStore((settings) => settings.defaultSort);
  const [choice, setChoice] = useState({ sort: defaultSort, defaultSort });
  if (choice.defaultSort !== defaultSort) setChoice({ sort: defaultSort, defaultSort });
  return [choice.sort, (sort) => setChoice({ sort, defaultSort })];
}
