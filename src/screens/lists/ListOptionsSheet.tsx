import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Sheet } from '~/components/ui/Sheet';
import { deleteOwnList, renameOwnList } from '~/db/user/ownLists';
import type { Species } from '~/domain/catalog';
import { formatListCsv, getListFileName } from '~/domain/lists/listCsv';
import type { OwnList } from '~/domain/ownList';
import { useAdapters } from '~/hooks/useAdapters';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useUserWrite } from '~/hooks/useUserWrite';
import { requestConfirmation } from '~/stores/confirmationStore';
import { dismissToast, showToast } from '~/stores/toastStore';

import { ActionRow } from './ActionRow';
import { ListNameForm } from './ListNameForm';

interface ListOptionsSheetProps {
  list: OwnList;
  /** The list's species as they are displayed. */
  species: Species[];
  otherLists: OwnList[];
  onClose: () => void;
}

export function ListOptionsSheet({ list, species, otherLists, onClose }: ListOptionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fileExchange } = useAdapters();
  const namePreference = useNamePreference();
  const write = useUserWrite();
  const [isRenaming, setIsRenaming] = useState(false);

  const renameList = async (name: string) => {
    if (!(await write((connection) => renameOwnList(connection, list.id, name)))) return;
    Keyboard.dismiss();
    onClose();
  };

  const exportList = () => {
    onClose();
    const text = formatListCsv(
      species,
      t('lists.columns', { returnObjects: true }),
      namePreference,
    );
    fileExchange
      .shareFile({ name: getListFileName(list.name), mimeType: 'text/csv', text })
      .catch(() => showToast({ message: t('lists.exportFailed') }));
  };

  const deleteList = async () => {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('lists.deleteTitle', { name: list.name }),
      message: t('lists.deleteMessage'),
      confirmLabel: t('lists.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await write((connection) => deleteOwnList(connection, list.id)))) return;
    // An undo for this list could no longer work.
    dismissToast();
    navigation.goBack();
  };

  if (isRenaming) {
    return (
      <Sheet title={t('lists.rename')} onClose={onClose}>
        <ListNameForm
          otherLists={otherLists}
          initialName={list.name}
          submitLabel={t('common.save')}
          onSubmit={renameList}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={list.name} onClose={onClose}>
      <ActionRow icon="pencil" label={t('lists.rename')} onPress={() => setIsRenaming(true)} />
      {species.length > 0 && (
        <ActionRow icon="share-outline" label={t('lists.export')} onPress={exportList} />
      )}
      <ActionRow
        isDestructive
        icon="trash-outline"
        label={t('lists.delete')}
        onPress={() => void deleteList()}
      />
    </Sheet>
  );
}
