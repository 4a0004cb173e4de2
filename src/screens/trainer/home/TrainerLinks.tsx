import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Scope } from '~/domain/trainer/scope';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

export function TrainerLinks({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const push = usePush();
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-px bg-divider', !isLargeText && 'flex-row')}>
      <TrainerLink
        icon="stats-chart"
        label={t('trainer.statistics')}
        onPress={() => push('Statistics', { scope })}
      />
      <TrainerLink
        icon="time"
        label={t('trainer.mockExam')}
        onPress={() => push('MockExams', { level: scope.kind === 'level' ? scope.level : 'L1' })}
      />
    </View>
  );
}

interface TrainerLinkProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function TrainerLink({ icon, label, onPress }: TrainerLinkProps) {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        'min-h-12 flex-row items-center gap-2.5 bg-surface px-4 py-2.5 active:bg-fieldFill',
        !isLargeText && 'flex-1',
      )}
    >
      <Icon name={icon} color="primary" />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Pressable>
  );
}
