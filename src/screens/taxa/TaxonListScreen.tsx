import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlphabetIndex } from '~/components/AlphabetIndex';
import { LevelFilter } from '~/components/LevelFilter';
import { ListSummaryBar } from '~/components/ListSummaryBar';
import { NoMatchMessage } from '~/components/NoMatchMessage';
import { SearchDock } from '~/components/SearchDock';
import { SearchResultList } from '~/components/SearchResultList';
import { LargeTitleBar } from '~/components/ui/NavigationBar';
import { Screen } from '~/components/ui/Screen';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { getTaxa, type LevelCode, type Taxon, type TaxonRank } from '~/domain/catalog';
import { getTaxonCommonName } from '~/domain/commonName';
import { getListResults } from '~/domain/search/listResults';
import type { SearchHit } from '~/domain/search/searchIndex';
import { searchTaxa } from '~/domain/search/searchTaxa';
import { sortByName } from '~/domain/search/sortByName';
import { useCatalog } from '~/hooks/useContent';
import { useListSort } from '~/hooks/useListSort';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useIsLargeText } from '~/theme/largeTextContext';

import { RankPickerBar } from './RankPickerBar';
import { TaxonHitRow } from './TaxonHitRow';

const RANKS = ['family', 'genus'] as const;

export function TaxonListScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const catalog = useCatalog();
  const namePreference = useNamePreference();
  const listRef = useRef<FlashListRef<SearchHit<Taxon>>>(null);
  const [rank, setRank] = useState<TaxonRank>('family');
  const [level, setLevel] = useState<LevelCode | null>(null);
  const [query, setQuery] = useState('');
  const [sort, setSort] = useListSort();

  const getSortName = useCallback(
    (taxon: Taxon) =>
      sort === 'scientific' ? taxon.scientificName : getTaxonCommonName(taxon, namePreference),
    [sort, namePreference],
  );
  const sortedItems = useMemo(
    () => sortByName(getTaxa(catalog, rank), getSortName),
    [catalog, rank, getSortName],
  );
  const results = useMemo(
    () =>
      getListResults({
        sortedItems,
        level,
        query,
        search: (text) => searchTaxa(catalog, rank, text),
      }),
    [catalog, rank, sortedItems, level, query],
  );
  const { hits } = results;

  const rankPickerProps = {
    label: t('taxa.rank'),
    options: RANKS.map((value) => ({ value, label: t(`taxa.plural.${value}`) })),
    value: rank,
    onChange: setRank,
  };
  const alphabetIndex = !results.isSearch && (
    <AlphabetIndex
      names={hits.map(({ item }) => getSortName(item))}
      onJump={(index) => void listRef.current?.scrollToIndex({ index, animated: false })}
    />
  );

  return (
    <Screen>
      {isLargeText ? (
        <RankPickerBar {...rankPickerProps} trailing={alphabetIndex} />
      ) : (
        <LargeTitleBar title={t('taxa.title')} trailing={alphabetIndex} />
      )}
      {/* The filters scroll with the rows, for which a small display has no other room. */}
      <SearchResultList
        listRef={listRef}
        data={hits}
        keyExtractor={({ item }) => item.scientificName}
        ListHeaderComponent={
          <>
            {!isLargeText && (
              <View className="px-4 pb-1.5">
                <SegmentedControl {...rankPickerProps} />
              </View>
            )}
            <LevelFilter level={level} onChange={setLevel} />
            {hits.length > 0 && (
              <ListSummaryBar
                countLabel={t(`taxa.count.${rank}`, { count: hits.length })}
                onSortChange={setSort}
                {...{ level, results, sort }}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <NoMatchMessage
            title={t(`taxa.noMatch.${rank}`)}
            message={t('taxa.noMatchMessage')}
            onClearSearch={() => setQuery('')}
            onClearLevel={results.hasHiddenHits ? () => setLevel(null) : undefined}
          />
        }
        renderItem={({ item: hit }) => <TaxonHitRow hit={hit} level={level} sort={sort} />}
      />
      <SearchDock label={t(`taxa.search.${rank}`)} value={query} onChangeText={setQuery} />
    </Screen>
  );
}
