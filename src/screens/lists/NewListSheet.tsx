import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { QueryView } from '~/components/ui/QueryView';
import { Sheet } from '~/components/ui/Sheet';
import { useOwnLists } from '~/hooks/useOwnLists';

import { ListNameForm } from './ListNameForm';
import { useCreateList } from './useCreateList';

export interface ListDraft {
  name: string;
  speciesIds: number[];
}

interface NewListSheetProps {
  draft: ListDraft;
  onCreated: (listId: string) => void;
  onClose: () => void;
}

export function NewListSheet({ draft, onCreated, onClose }: NewListSheetProps) {
  const { t } = useTranslation();
  const listsQuery = useOwnLists();
  const createList = useCreateList();

  const submitName = async (name: string) => {
    const listId = await createList(name, draft.speciesIds);
    if (!listId) return;
    Keyboard.dismiss();
    onClose();
    onCreated(listId);
  };

  return (
    <Sheet title={t('lists.newList')} onClose={onClose}>
      <QueryView query={listsQuery}>
        {(lists) => (
          <ListNameForm
            otherLists={lists}
            initialName={draft.name}
            submitLabel={t('lists.create')}
            onSubmit={submitName}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
