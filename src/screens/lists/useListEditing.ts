import { useTranslation } from 'react-i18next';

import { addListSpecies, removeListSpecies } from '~/db/user/ownLists';
import { useUserWrite } from '~/hooks/useUserWrite';
import { showToast } from '~/stores/toastStore';

const CHANGES = {
  added: { apply: addListSpecies, revert: removeListSpecies },
  removed: { apply: removeListSpecies, revert: addListSpecies },
};

type ChangeSpecies = (speciesIds: number[]) => Promise<boolean>;

/** Returns functions that change a list, offer an undo and resolve with whether they saved. */
export function useListEditing(
  listId: string,
): Record<'addSpecies' | 'removeSpecies', ChangeSpecies> {
  const { t } = useTranslation();
  const write = useUserWrite();

  const changeSpecies = async (change: keyof typeof CHANGES, speciesIds: number[]) => {
    const { apply, revert } = CHANGES[change];
    if (!(await write((connection) => apply(connection, listId, speciesIds)))) return false;
    showToast({
      message: t(`lists.${change}`, { count: speciesIds.length }),
      action: {
        label: t('common.undo'),
        onPress: () => void write((connection) => revert(connection, listId, speciesIds)),
      },
    });
    return true;
  };

  return {
    addSpecies: (speciesIds) => changeSpecies('added', speciesIds),
    removeSpecies: (speciesIds) => changeSpecies('removed', speciesIds),
  };
}
