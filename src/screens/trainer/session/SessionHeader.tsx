import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsLargeText } from '~/theme/largeTextContext';

interface SessionHeaderProps {
  position: number;
  count: number;
  answeredCount: number;
  onQuit: () => void;
}

export function SessionHeader({ position, count, answeredCount, onQuit }: SessionHeaderProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const positionText = t('trainer.position', { position, count });
  useAnnouncement(positionText, { isChangeOnly: true });
  return (
    <View className="min-h-12 flex-row items-center gap-3 pr-4">
      <Pressable
        role="button"
        aria-label={t('trainer.quit')}
        onPress={onQuit}
        className="min-h-11 min-w-11 flex-row items-center gap-1 pl-3 active:opacity-60"
      >
        <Icon name="close" size={isLargeText ? 28 : 22} color="textSecondary" />
        {!isLargeText && (
          <Text variant="label" color="textSecondary">
            {t('trainer.quit')}
          </Text>
        )}
      </Pressable>
      <View className="flex-1">
        <ProgressBar label={positionText} fraction={answeredCount / count} />
      </View>
      <Text aria-hidden color="textMuted" style={{ fontVariant: ['tabular-nums'] }}>
        <Text variant="labelStrong">{position}</Text> / {count}
      </Text>
    </View>
  );
}
