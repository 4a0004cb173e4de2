import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { QueryView } from '~/components/ui/QueryView';
import { Sheet } from '~/components/ui/Sheet';
import { addListSpecies, removeListSpecies } from '~/db/user/ownLists';
import type { OwnList } from '~/domain/ownList';
import { useAdapters } from '~/hooks/useAdapters';
import { useOwnLists } from '~/hooks/useOwnLists';
import { useUserWrite } from '~/hooks/useUserWrite';

import { ActionRow } from './ActionRow';
import { ListNameForm } from './ListNameForm';
import { OwnListRow } from './OwnListRow';
import { useCreateList } from './useCreateList';

interface AddToListSheetProps {
  speciesIds: number[];
  onClose: () => void;
}

/** Each tap is saved at once. A list is checked if it holds all of `speciesIds`. */
export function AddToListSheet({ speciesIds, onClose }: AddToListSheetProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const listsQuery = useOwnLists();
  const write = useUserWrite();
  const createList = useCreateList();
  const [isNaming, setIsNaming] = useState(false);

  const holdsSpecies = (list: OwnList) => speciesIds.every((id) => list.speciesIds.includes(id));

  const toggleMembership = (list: OwnList) => {
    haptics.playSelection();
    const changeSpecies = holdsSpecies(list) ? removeListSpecies : addListSpecies;
    void write((connection) => changeSpecies(connection, list.id, speciesIds));
  };

  const submitName = async (name: string) => {
    if (!(await createList(name, speciesIds))) return;
    Keyboard.dismiss();
    setIsNaming(false);
  };

  return (
    <Sheet title={t(isNaming ? 'lists.newList' : 'lists.addToList')} onClose={onClose}>
      <QueryView query={listsQuery}>
        {(lists) =>
          isNaming ? (
            <ListNameForm
              otherLists={lists}
              submitLabel={t('lists.create')}
              onSubmit={submitName}
            />
          ) : (
            <>
              {lists.map((list) => (
                <OwnListRow
                  key={list.id}
                  list={list}
                  isChecked={holdsSpecies(list)}
                  onPress={() => toggleMembership(list)}
                />
              ))}
              <ActionRow icon="add" label={t('lists.newList')} onPress={() => setIsNaming(true)} />
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
