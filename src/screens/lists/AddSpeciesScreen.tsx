import { StackActions, useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { LevelFilter } from '~/components/LevelFilter';
import { NoMatchMessage } from '~/components/NoMatchMessage';
import { SearchDock } from '~/components/SearchDock';
import { SearchResultList } from '~/components/SearchResultList';
import { SpeciesRow } from '~/components/SpeciesRow';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { NavigationBar } from '~/components/ui/NavigationBar';
import type { LevelCode, Species } from '~/domain/catalog';
import type { OwnList } from '~/domain/ownList';
import { getListResults } from '~/domain/search/listResults';
import { searchSpecies } from '~/domain/search/searchSpecies';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useCatalog } from '~/hooks/useContent';
import type { ScreenProps } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { CountBar, SelectAllButton } from './CountBar';
import { OwnListLoader } from './OwnListLoader';
import { SelectableSpeciesRow } from './SelectableSpeciesRow';
import { useBackInterception, useConfirmDiscard } from './useBackInterception';
import { useListEditing } from './useListEditing';
import { useSelection } from './useSelection';
import { useSortedSpecies } from './useSortedSpecies';

export function AddSpeciesScreen({ route }: ScreenProps<'AddSpecies'>) {
  return (
    <OwnListLoader listId={route.params.listId}>
      {(list) => <SpeciesPicker list={list} />}
    </OwnListLoader>
  );
}

function useFilteredSpecies(query: string, level: LevelCode | null) {
  const catalog = useCatalog();
  const sortedItems = useSortedSpecies(catalog.species);
  return useMemo(() => {
    const search = (text: string) => searchSpecies(catalog, text);
    const { hits, hasHiddenHits } = getListResults({ sortedItems, search, query, level });
    return { species: hits.map(({ item }) => item), hasHiddenHits };
  }, [catalog, sortedItems, query, level]);
}

/** Under large text the filter scrolls and the action is in the header, which leaves room for rows. */
function SpeciesPicker({ list }: { list: OwnList }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { addSpecies } = useListEditing(list.id);
  const listRef = useRef<FlashListRef<Species>>(null);
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<LevelCode | null>(null);
  const { species, hasHiddenHits } = useFilteredSpecies(query, level);
  const listedIds = new Set(list.speciesIds);
  const addableIds = species.map(({ id }) => id).filter((id) => !listedIds.has(id));
  const selection = useSelection();
  // A listed species that is counted as added would be removed by the undo.
  const newIds = Array.from(selection.selectedIds).filter((id) => !listedIds.has(id));
  const canAdd = newIds.length > 0;
  useBackInterception(canAdd, useConfirmDiscard());
  useAnnouncement(t('common.speciesCount', { count: species.length }), { isChangeOnly: true });

  const addSelected = async () => {
    Keyboard.dismiss();
    if (!(await addSpecies(newIds)) || !navigation.isFocused()) return;
    navigation.dispatch(StackActions.popTo('OwnList', { listId: list.id }));
  };
  const addAction = { label: t('lists.add', { count: newIds.length }), onPress: addSelected };
  const levelFilter = <LevelFilter level={level} onChange={setLevel} />;

  return (
    <>
      <NavigationBar
        title={t(isLargeText ? 'lists.addSpeciesShort' : 'lists.addSpecies')}
        trailing={
          canAdd &&
          isLargeText && (
            <View className="rounded-full bg-primary">
              <IconButton icon="checkmark" color="onPrimary" {...addAction} />
            </View>
          )
        }
      />
      {!isLargeText && levelFilter}
      {species.length === 0 ? (
        <NoMatchMessage
          title={t('species.noMatch')}
          message={t('species.noMatchMessage')}
          onClearSearch={() => setQuery('')}
          onClearLevel={hasHiddenHits ? () => setLevel(null) : undefined}
        />
      ) : (
        <SearchResultList
          listRef={listRef}
          data={species}
          keyExtractor={({ id }) => String(id)}
          ListHeaderComponent={
            <>
              {isLargeText && levelFilter}
              <CountBar count={species.length}>
                <SelectAllButton ids={addableIds} selection={selection} />
              </CountBar>
            </>
          }
          renderItem={({ item }) =>
            listedIds.has(item.id) ? (
              <SpeciesRow species={item} detail={t('lists.alreadyListed')} />
            ) : (
              <SelectableSpeciesRow
                species={item}
                isChecked={selection.selectedIds.has(item.id)}
                onPress={() => selection.toggleIds([item.id])}
              />
            )
          }
        />
      )}
      {canAdd && !isLargeText && (
        <ActionBar hasDivider isAboveTabBar>
          <Button className="grow" {...addAction} />
        </ActionBar>
      )}
      <SearchDock label={t('species.search')} value={query} onChangeText={setQuery} />
    </>
  );
}
