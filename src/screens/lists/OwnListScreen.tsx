import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeciesRow } from '~/components/SpeciesRow';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { Text } from '~/components/ui/Text';
import { getSpeciesByIds, type Species } from '~/domain/catalog';
import type { OwnList } from '~/domain/ownList';
import { useAndroidBack } from '~/hooks/useAndroidBack';
import { useCatalog } from '~/hooks/useContent';
import { useStartSession } from '~/hooks/useStartSession';
import { type ScreenProps, usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { CountBar, SelectAllButton } from './CountBar';
import { ListActionBar } from './ListActionBar';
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
  const isLargeText = useIsLargeText();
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
        title={isLargeText && species.length > 0 ? t('lists.listShort') : list.name}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('lists.options')}
            onPress={() => setAreOptionsOpen(true)}
          />
        }
      />
      {species.length > 0 ? (
        <ListSpecies list={list} species={species} onAdd={openAddSpecies} />
      ) : (
        <StatusMessage
          icon="leaf-outline"
          title={t('lists.noSpeciesTitle')}
          message={t('lists.noSpeciesMessage')}
          action={{
            label: t(isLargeText ? 'lists.addSpeciesShort' : 'lists.addSpecies'),
            onPress: openAddSpecies,
          }}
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
  list: OwnList;
  species: Species[];
  onAdd: () => void;
}

/** Under large text the name and the count scroll with the rows. */
function ListSpecies({ list, species, onAdd }: ListSpeciesProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const startSession = useStartSession();
  const { removeSpecies } = useListEditing(list.id);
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

  const countBar = (
    <CountBar count={species.length}>
      {isSelecting ? (
        <SelectAllButton ids={species.map(({ id }) => id)} selection={selection} />
      ) : (
        <Button variant="text" label={t('lists.select')} onPress={() => setIsSelecting(true)} />
      )}
    </CountBar>
  );

  return (
    <>
      {!isLargeText && countBar}
      <FlashList
        data={species}
        keyExtractor={({ id }) => String(id)}
        // Otherwise a species that is added above the first row stays out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          isLargeText ? (
            <>
              <Text role="heading" variant="title" className="px-4 pb-2">
                {list.name}
              </Text>
              {countBar}
            </>
          ) : null
        }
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
        <ListActionBar
          secondaryAction={{ icon: 'close', label: t('common.cancel'), onPress: stopSelecting }}
        >
          <Button
            variant="destructive"
            className="grow"
            label={
              isLargeText || selectedIds.size === 0
                ? t('lists.removeShort')
                : t('lists.remove', { count: selectedIds.size })
            }
            isDisabled={selectedIds.size === 0}
            onPress={removeSelected}
          />
        </ListActionBar>
      ) : (
        <ListActionBar
          secondaryAction={{ icon: 'add', label: t('lists.addSpecies'), onPress: onAdd }}
        >
          <Button
            icon="play"
            className="grow"
            label={t('lists.train')}
            onPress={() => startSession({ scope: { kind: 'list', listId: list.id } })}
          />
        </ListActionBar>
      )}
    </>
  );
}
