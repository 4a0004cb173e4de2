import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlphabetIndex } from '~/components/AlphabetIndex';
import { LevelFilter } from '~/components/LevelFilter';
import { ListSummaryBar } from '~/components/ListSummaryBar';
import { NoMatchMessage } from '~/components/NoMatchMessage';
import { SearchDock } from '~/components/SearchDock';
import { SearchResultList } from '~/components/SearchResultList';
import { IconButton } from '~/components/ui/IconButton';
import { LargeTitleBar } from '~/components/ui/NavigationBar';
import { Screen } from '~/components/ui/Screen';
import type { LevelCode, Species } from '~/domain/catalog';
import { getListResults } from '~/domain/search/listResults';
import type { SearchHit } from '~/domain/search/searchIndex';
import { searchSpecies } from '~/domain/search/searchSpecies';
import { getSortName, sortSpecies } from '~/domain/search/sortSpecies';
import { useCatalog } from '~/hooks/useContent';
import { useListSort } from '~/hooks/useListSort';
import { useNamePreference } from '~/hooks/useNamePreference';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { SpeciesHitRow } from './SpeciesHitRow';

export function SpeciesListScreen() {
  const { t } = useTranslation();
  const push = usePush();
  const catalog = useCatalog();
  const namePreference = useNamePreference();
  const listRef = useRef<FlashListRef<SearchHit<Species>>>(null);
  const [level, setLevel] = useState<LevelCode | null>(null);
  const [query, setQuery] = useState('');
  const [sort, setSort] = useListSort();

  const sortedItems = useMemo(
    () => sortSpecies(catalog.species, sort, namePreference),
    [catalog, sort, namePreference],
  );
  const results = useMemo(
    () =>
      getListResults({ sortedItems, level, query, search: (text) => searchSpecies(catalog, text) }),
    [catalog, sortedItems, level, query],
  );
  const { hits } = results;
  const levelFilter = <LevelFilter level={level} onChange={setLevel} />;
  const noMatchMessage = (
    <NoMatchMessage
      title={t('species.noMatch')}
      message={t('species.noMatchMessage')}
      onClearSearch={() => setQuery('')}
      onClearLevel={results.hasHiddenHits ? () => setLevel(null) : undefined}
    />
  );
  // Under large text a fixed filter would leave too little room for the rows.
  const isFilterInList = useIsLargeText();

  return (
    <Screen>
      <LargeTitleBar
        title={t('species.title')}
        trailing={
          <>
            {!results.isSearch && (
              <AlphabetIndex
                names={hits.map(({ item }) => getSortName(item, sort, namePreference))}
                onJump={(index) => void listRef.current?.scrollToIndex({ index, animated: false })}
              />
            )}
            <IconButton
              icon="bookmarks-outline"
              color="primary"
              label={t('species.ownLists')}
              onPress={() => push('OwnLists', undefined)}
            />
          </>
        }
      />
      {!isFilterInList && levelFilter}
      {hits.length === 0 && !isFilterInList ? (
        noMatchMessage
      ) : (
        <SearchResultList
          testID="species-list"
          listRef={listRef}
          data={hits}
          keyExtractor={({ item }) => String(item.id)}
          ListHeaderComponent={
            <>
              {isFilterInList && levelFilter}
              {hits.length > 0 && (
                <ListSummaryBar
                  countLabel={t('common.speciesCount', { count: hits.length })}
                  onSortChange={setSort}
                  {...{ level, results, sort }}
                />
              )}
            </>
          }
          ListEmptyComponent={noMatchMessage}
          renderItem={({ item: hit }) => (
            <SpeciesHitRow
              hit={hit}
              sort={sort}
              onPress={() => push('SpeciesPortrait', { speciesId: hit.item.id })}
            />
          )}
        />
      )}
      <SearchDock label={t('species.search')} value={query} onChangeText={setQuery} />
    </Screen>
  );
}
