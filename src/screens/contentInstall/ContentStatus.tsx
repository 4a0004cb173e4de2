import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useContentState } from '~/hooks/useContentStore';
import { useLanguage } from '~/hooks/useLanguage';
import { STORAGE_RESERVE_BYTES } from '~/services/content/planDownload';
import { type ContentState, getDownloadKind, getRemainingBytes } from '~/stores/contentState';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ContentProgress } from './ContentProgress';
import { formatByteSize } from './formatByteSize';

const STATUS_ICONS = {
  install: 'cloud-download-outline',
  update: 'cloud-download-outline',
  repair: 'construct-outline',
  idle: 'leaf-outline',
  verified: 'checkmark-circle-outline',
  repaired: 'checkmark-circle-outline',
  staged: 'checkmark-circle-outline',
} satisfies Record<string, IconName>;

/** Says what the installer is doing, or what it waits for. */
export function ContentStatus() {
  const { t } = useTranslation();
  const phase = useContentState((state) => state.phase);
  const downloadKind = useContentState(getDownloadKind);
  const failure = useContentState((state) => state.failure);

  switch (phase) {
    case 'opening':
      return null;
    case 'connecting':
    case 'downloading':
    case 'paused':
    case 'verifying':
      return <ContentProgress phase={phase} />;
    case 'failed':
      return (
        <View className="gap-4">
          {downloadKind === 'repair' && (
            <Text color="textSecondary">{t('install.status.repair.message')}</Text>
          )}
          <FailureSummary failure={failure} />
        </View>
      );
    default: {
      const status = phase === 'offered' ? downloadKind : phase;
      return (
        <StatusSummary
          icon={STATUS_ICONS[status]}
          title={t(`install.status.${status}.title`)}
          message={t(`install.status.${status}.message`)}
        />
      );
    }
  }
}

function FailureSummary({ failure }: Pick<ContentState, 'failure'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const sizes = {
    size: formatByteSize(useContentState(getRemainingBytes), language),
    reserve: formatByteSize(STORAGE_RESERVE_BYTES, language),
  };
  return (
    <StatusSummary
      isError
      icon={failure === 'unreachable' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`install.failures.${failure}.title`, sizes)}
      message={t(`install.failures.${failure}.message`, sizes)}
    />
  );
}

interface StatusSummaryProps {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
}

function StatusSummary({ icon, title, message, isError = false }: StatusSummaryProps) {
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <View role={isError ? 'alert' : undefined} className="flex-row gap-3">
      {!isLargeText && (
        <View
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-full',
            isError ? 'bg-dangerSubtle' : 'bg-primarySubtle',
          )}
        >
          <Icon name={icon} size={22} color={isError ? 'danger' : 'primary'} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="headline" color={isError && isLargeText ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}
