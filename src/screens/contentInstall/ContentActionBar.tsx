import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { useContentState, useContentStore } from '~/hooks/useContentStore';
import { useLanguage } from '~/hooks/useLanguage';
import { getRemainingBytes } from '~/stores/contentState';

import { formatByteSize } from './formatByteSize';

/** The one button that takes the installer to its next phase. */
export function ContentActionBar({ hasDivider }: { hasDivider: boolean }) {
  const { t } = useTranslation();
  const store = useContentStore();
  const phase = useContentState((state) => state.phase);
  const size = formatByteSize(useContentState(getRemainingBytes), useLanguage());

  function getButtonProps(): ComponentProps<typeof Button> {
    switch (phase) {
      case 'opening':
      case 'connecting':
        return { label: t('common.loading'), variant: 'tonal', isDisabled: true, onPress() {} };
      case 'offered':
        return {
          label: t('install.download', { size }),
          icon: 'arrow-down',
          onPress: store.download,
        };
      case 'downloading':
        return { label: t('install.pause'), icon: 'pause', variant: 'tonal', onPress: store.pause };
      case 'paused':
        return { label: t('install.resume'), icon: 'play', onPress: store.download };
      case 'failed':
        return {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: store.retry,
        };
      case 'verifying':
        return { label: t('common.cancel'), variant: 'tonal', onPress: store.cancelCheck };
      case 'staged':
        return { label: t('install.storage.applyUpdate'), onPress: store.applyUpdate };
      case 'idle':
      case 'verified':
      case 'repaired':
        return { label: t('install.storage.check'), variant: 'tonal', onPress: store.checkContent };
    }
  }

  return (
    <ActionBar hasDivider={hasDivider}>
      <Button className="grow" {...getButtonProps()} />
    </ActionBar>
  );
}
