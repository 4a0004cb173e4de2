import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '~/stores/confirmationStore';

/**
 * While `isEnabled`, the back button and gesture leave the screen only if `shouldLeave` resolves
 * with true. Other navigation, such as `replace` or `popTo` after saving, is not intercepted.
 */
export function useBackInterception(isEnabled: boolean, shouldLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data: { action } }) => {
    const isBackAction = action.type === 'GO_BACK' || action.type === 'POP';
    if (!isBackAction || (await shouldLeave())) navigation.dispatch(action);
  });
}

/** Returns a function that asks whether unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    requestConfirmation({
      title: t('lists.discardTitle'),
      message: t('lists.discardMessage'),
      confirmLabel: t('lists.discard'),
      isDestructive: true,
    });
}
