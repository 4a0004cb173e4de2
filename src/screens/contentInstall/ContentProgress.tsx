import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import { useContentState } from '~/hooks/useContentStore';
import { useLanguage } from '~/hooks/useLanguage';
import { getPercent, type TaskProgress } from '~/services/content/createProgressTracker';
import { getDownloadKind } from '~/stores/contentState';

import { formatByteSize } from './formatByteSize';

const MAX_DISPLAYED_MINUTES = 90;

function formatTimeLeft(secondsLeft: number, t: TFunction): string {
  if (secondsLeft < 60) return t('install.timeLeft.seconds');
  const minutes = Math.round(secondsLeft / 60);
  return minutes <= MAX_DISPLAYED_MINUTES
    ? t('install.timeLeft.minutes', { value: minutes })
    : t('install.timeLeft.hours', { value: Math.round(minutes / 60) });
}

interface ContentProgressProps {
  phase: 'connecting' | 'downloading' | 'paused' | 'verifying';
}

export function ContentProgress({ phase }: ContentProgressProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const progress = useContentState((state) => state.progress);
  const downloadKind = useContentState(getDownloadKind);
  const title = t(`install.activity.${phase === 'downloading' ? downloadKind : phase}`);
  const percent = progress ? getPercent(progress) : 0;
  const secondsLeft =
    phase === 'downloading' || phase === 'verifying' ? progress?.secondsLeft : null;

  function formatAmounts({ done, total }: TaskProgress): string {
    if (phase === 'verifying') return t('install.fileProgress', { done, total });
    return t('install.byteProgress', {
      done: formatByteSize(done, language),
      total: formatByteSize(total, language),
    });
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="headline" className="max-w-full">
          {title}
        </Text>
        {progress && (
          <Text variant="headline" color="primary">
            {t('common.percent', { value: percent })}
          </Text>
        )}
      </View>
      <ProgressBar label={title} fraction={percent / 100} />
      <View className="min-h-5 flex-row flex-wrap justify-between gap-x-3">
        {progress && (
          <Text color="textMuted" className="max-w-full">
            {formatAmounts(progress)}
          </Text>
        )}
        {typeof secondsLeft === 'number' && (
          <Text color="textMuted" className="max-w-full">
            {formatTimeLeft(secondsLeft, t)}
          </Text>
        )}
      </View>
    </View>
  );
}
