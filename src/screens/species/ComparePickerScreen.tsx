import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoMatchMessage } from '~/components/NoMatchMessage';
import { SearchDock } from '~/components/SearchDock';
import { SearchResultList } from '~/components/SearchResultList';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { Screen } from '~/components/ui/Screen';
import { SectionHeader } from '~/components/ui/Section';
import { StatusMessage } from '~/components/ui/StatusMessage';
import type { Species } from '~/domain/catalog';
import { getListResults } from '~/domain/search/listResults';
import type { SearchHit } from '~/domain/search/searchIndex';
import { searchSpecies } from '~/domain/search/searchSpecies';
import { getRelatives } from '~/domain/speciesProfile';
import { useCatalog } from '~/hooks/useContent';
import { type ScreenProps, usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { SpeciesHitRow } from './SpeciesHitRow';

/** Chooses the second species of a comparison, from the relatives of the first or by search. */
export function ComparePickerScreen({ route }: ScreenProps<'ComparePicker'>) {
  const { speciesId } = route.params;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const push = usePush();
  const catalog = useCatalog();
  const listRef = useRef<FlashListRef<SearchHit<Species>>>(null);
  const [query, setQuery] = useState('');
  const { hits, isSearch } = useMemo(
    () =>
      getListResults({
        sortedItems: getRelatives(catalog, catalog.speciesById.get(speciesId)!),
        search: (text) => searchSpecies(catalog, text).filter(({ item }) => item.id !== speciesId),
        query,
        level: null,
      }),
    [catalog, speciesId, query],
  );
  const searchHeading = hits[0]?.isApproximate ? 'species.similarSpellings' : 'species.bestFirst';

  return (
    <Screen>
      <NavigationBar
        title={t(
          isLargeText ? 'species.lookalikes.compareShort' : 'species.lookalikes.compareWith',
        )}
      />
      {hits.length > 0 && (
        <SearchResultList
          listRef={listRef}
          data={hits}
          keyExtractor={({ item }) => String(item.id)}
          ListHeaderComponent={
            <SectionHeader title={t(isSearch ? searchHeading : 'species.lookalikes.relatives')} />
          }
          renderItem={({ item: hit }) => (
            <SpeciesHitRow
              hit={hit}
              sort="common"
              onPress={() =>
                push('Compare', { firstSpeciesId: speciesId, secondSpeciesId: hit.item.id })
              }
            />
          )}
        />
      )}
      {hits.length === 0 && isSearch && (
        <NoMatchMessage
          title={t('species.noMatch')}
          message={t('species.noMatchMessage')}
          onClearSearch={() => setQuery('')}
        />
      )}
      {hits.length === 0 && !isSearch && (
        <StatusMessage
          icon="git-compare-outline"
          title={t('species.lookalikes.noRelativesTitle')}
          message={t('species.lookalikes.noRelativesMessage')}
        />
      )}
      <SearchDock label={t('species.search')} value={query} onChangeText={setQuery} />
    </Screen>
  );
}
