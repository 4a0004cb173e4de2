import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { ProgressBar } from '~/components/ui/ProgressBar';
import { Text } from '~/components/ui/Text';

interface SessionHeaderProps {
  position: number;
  count: number;
  answeredCount: number;
  onQuit: () => void;
}

export function SessionHeader({ position, count, answeredCount, onQuit }: SessionHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center gap-3 pr-4">
      <Pressable
        role="button"
        onPress={onQuit}
        className="min-h-11 flex-row items-center gap-1 pl-3 active:opacity-60"
      >
        <Icon name="close" size={22} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          {t('trainer.quit')}
        </Text>
      </Pressable>
      <View className="flex-1">
        <ProgressBar
          label={t('trainer.position', { position, count })}
          fraction={answeredCount / count}
        />
      </View>
      <Text aria-hidden color="textMuted" style={{ fontVariant: ['tabular-nums'] }}>
        <Text variant="labelStrong">{position}</Text> / {count}
      </Text>
    </View>
  );
}
