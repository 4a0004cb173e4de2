import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesRow } from '~/components/SpeciesRow';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { getSpeciesByIds, type Species } from '~/domain/catalog';
import type { OwnList } from '~/domain/ownList';
import { useAndroidBack } from '~/hooks/useAndroidBack';
import { useCatalog } from '~/hooks/useContent';
import { useStartSession } from '~/hooks/useStartSession';
import { type ScreenProps, usePush } from '~/navigation/routes';

import { CountBar, SelectAllButton } from './CountBar';
import { ListOptionsSheet } from './ListOptionsSheet';
import { OwnListLoader } from './OwnListLoader';
import { SelectableSpeciesRow } from './SelectableSpeciesRow';
import { useListEditing } from './useListEditing';
import { useSelection } from './useSelection';
import { useSortedSpecies } from './useSortedSpecies';

export function OwnListScreen({ route }: ScreenProps<'OwnList'>) {
  return (
    <OwnListLoader listId={route.params.listId}>
      {(list, otherLists) => <OwnListView list={list} otherLists={otherLists} />}
    </OwnListLoader>
  );
}

function OwnListView({ list, otherLists }: { list: OwnList; otherLists: OwnList[] }) {
  const { t } = useTranslation();
  const push = usePush();
  const catalog = useCatalog();
  const species = useSortedSpecies(
    useMemo(() => getSpeciesByIds(catalog, list.speciesIds), [catalog, list.speciesIds]),
  );
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const openAddSpecies = () => push('AddSpecies', { listId: list.id });

  return (
    <>
      <NavigationBar
        title={list.name}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('lists.options')}
            onPress={() => setAreOptionsOpen(true)}
          />
        }
      />
      {species.length > 0 ? (
        <ListSpecies listId={list.id} species={species} onAdd={openAddSpecies} />
      ) : (
        <StatusMessage
          icon="leaf-outline"
          title={t('lists.noSpeciesTitle')}
          message={t('lists.noSpeciesMessage')}
          action={{ label: t('lists.addSpecies'), onPress: openAddSpecies }}
        />
      )}
      {areOptionsOpen && (
        <ListOptionsSheet
          list={list}
          species={species}
          otherLists={otherLists}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </>
  );
}

interface ListSpeciesProps {
  listId: string;
  species: Species[];
  onAdd: () => void;
}

function ListSpecies({ listId, species, onAdd }: ListSpeciesProps) {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const { removeSpecies } = useListEditing(listId);
  const selection = useSelection();
  const { selectedIds, toggleIds, clearSelection } = selection;
  const [isSelecting, setIsSelecting] = useState(false);

  const stopSelecting = () => {
    setIsSelecting(false);
    clearSelection();
  };
  useAndroidBack(stopSelecting, isSelecting);

  const removeSelected = async () => {
    if (await removeSpecies(Array.from(selectedIds))) stopSelecting();
  };

  return (
    <>
      <CountBar count={species.length}>
        {isSelecting ? (
          <SelectAllButton ids={species.map(({ id }) => id)} selection={selection} />
        ) : (
          <Button variant="text" label={t('lists.select')} onPress={() => setIsSelecting(true)} />
        )}
      </CountBar>
      <FlashList
        data={species}
        keyExtractor={({ id }) => String(id)}
        // Otherwise a species that is added above the first row stays out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          isSelecting ? (
            <SelectableSpeciesRow
              species={item}
              isChecked={selectedIds.has(item.id)}
              onPress={() => toggleIds([item.id])}
            />
          ) : (
            <SpeciesRow species={item} />
          )
        }
      />
      {isSelecting ? (
        <ActionBar hasDivider>
          <Button
            variant="neutral"
            className="grow"
            label={t('common.cancel')}
            onPress={stopSelecting}
          />
          <Button
            variant="destructive"
            className="grow"
            label={t('lists.remove', { count: selectedIds.size })}
            isDisabled={selectedIds.size === 0}
            onPress={removeSelected}
          />
        </ActionBar>
      ) : (
        <ActionBar hasDivider>
          <Button
            variant="tonal"
            icon="add"
            className="grow"
            label={t('lists.addSpecies')}
            onPress={onAdd}
          />
          <Button
            icon="play"
            className="grow"
            label={t('lists.train')}
            onPress={() => startSession({ scope: { kind: 'list', listId } })}
          />
        </ActionBar>
      )}
    </>
  );
}
