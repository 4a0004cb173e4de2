import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentState, useContentStore } from '~/hooks/useContentStore';
import { useLanguage } from '~/hooks/useLanguage';
import { usePush } from '~/navigation/routes';
import { getPendingAction, getRemainingBytes } from '~/stores/contentState';
import { showToast } from '~/stores/toastStore';

import { formatByteSize } from './formatByteSize';

/**
 * Announces an update or a repair once per launch, and only while the calling screen has the focus,
 * so never during a session. Returns true for as long as it waits for the user.
 */
export function useContentNotice(): boolean {
  const { t } = useTranslation();
  const language = useLanguage();
  const push = usePush();
  const store = useContentStore();
  const isFocused = useIsFocused();
  const pendingAction = useContentState(getPendingAction);
  const announcedActions = useRef(new Set<string>());

  useEffect(() => {
    if (!pendingAction || !isFocused || announcedActions.current.has(pendingAction)) return;
    announcedActions.current.add(pendingAction);
    const size = formatByteSize(getRemainingBytes(store.getState()), language);
    showToast({
      message: t(`install.notice.${pendingAction}`, { size }),
      action: { label: t('install.notice.view'), onPress: () => push('ContentStorage', undefined) },
    });
  }, [pendingAction, isFocused, store, language, push, t]);

  return pendingAction !== null;
}
