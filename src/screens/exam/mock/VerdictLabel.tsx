import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Verdict } from '~/domain/exam/mockExam';

export const VERDICT_STYLES = {
  distinction: { icon: 'ribbon', color: 'primary' },
  passed: { icon: 'checkmark-circle', color: 'primary' },
  failed: { icon: 'close-circle', color: 'danger' },
} as const;

export function VerdictLabel({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  const { icon, color } = VERDICT_STYLES[verdict];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={18} color={color} />
      <Text variant="labelStrong" color={color} className="shrink">
        {t(`exam.mock.verdicts.${verdict}`)}
      </Text>
    </View>
  );
}
