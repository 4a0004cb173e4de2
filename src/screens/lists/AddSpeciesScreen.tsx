import { StackActions, useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { LevelFilter } from '~/components/LevelFilter';
import { SearchDock } from '~/components/SearchDock';
import { SpeciesRow } from '~/components/SpeciesRow';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { StatusMessage } from '~/components/ui/StatusMessage';
import type { LevelCode, Species } from '~/domain/catalog';
import type { OwnList } from '~/domain/ownList';
import { getListResults } from '~/domain/search/listResults';
import { searchSpecies } from '~/domain/search/searchSpecies';
import { useCatalog } from '~/hooks/useContent';
import type { ScreenProps } from '~/navigation/routes';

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

function useFilteredSpecies(query: string, level: LevelCode | null): Species[] {
  const catalog = useCatalog();
  const sortedSpecies = useSortedSpecies(catalog.species);
  return useMemo(() => {
    const search = (text: string) => searchSpecies(catalog, text);
    const { hits } = getListResults({ sortedItems: sortedSpecies, search, query, level });
    return hits.map(({ item }) => item);
  }, [catalog, sortedSpecies, query, level]);
}

function SpeciesPicker({ list }: { list: OwnList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addSpecies } = useListEditing(list.id);
  const [query, setQuery] = useState('');
  const [level, setLevel] = useState<LevelCode | null>(null);
  const species = useFilteredSpecies(query, level);
  const listedIds = new Set(list.speciesIds);
  const addableIds = species.map(({ id }) => id).filter((id) => !listedIds.has(id));
  const selection = useSelection();
  // A listed species that is counted as added would be removed by the undo.
  const newIds = Array.from(selection.selectedIds).filter((id) => !listedIds.has(id));
  useBackInterception(newIds.length > 0, useConfirmDiscard());

  const listRef = useRef<FlashListRef<Species>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, level]);

  const addSelected = async () => {
    Keyboard.dismiss();
    if (!(await addSpecies(newIds)) || !navigation.isFocused()) return;
    navigation.dispatch(StackActions.popTo('OwnList', { listId: list.id }));
  };

  return (
    <>
      <NavigationBar title={t('lists.addSpecies')} />
      <LevelFilter level={level} onChange={setLevel} />
      {species.length === 0 ? (
        <StatusMessage
          icon="search"
          title={t('lists.noMatch')}
          message={t('lists.noMatchMessage')}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={species}
          keyExtractor={({ id }) => String(id)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <CountBar count={species.length}>
              <SelectAllButton ids={addableIds} selection={selection} />
            </CountBar>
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
      {newIds.length > 0 && (
        <ActionBar hasDivider isAboveTabBar>
          <Button
            className="grow"
            label={t('lists.add', { count: newIds.length })}
            onPress={addSelected}
          />
        </ActionBar>
      )}
      <SearchDock label={t('lists.search')} value={query} onChangeText={setQuery} />
    </>
  );
}
