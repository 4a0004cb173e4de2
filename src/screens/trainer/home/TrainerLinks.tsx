import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Scope } from '~/domain/trainer/scope';
import { usePush } from '~/navigation/routes';

export function TrainerLinks({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const push = usePush();
  return (
    <View className="flex-row flex-wrap gap-px bg-divider">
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
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 grow flex-row items-center gap-2.5 bg-surface px-4 active:bg-fieldFill"
    >
      <Icon name={icon} color="primary" />
      <Text variant="label" className="grow">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Pressable>
  );
}
