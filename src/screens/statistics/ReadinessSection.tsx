import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from '~/components/charts/ProgressRing';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Readiness } from '~/domain/statistics/readiness';
import { useIsLargeText } from '~/theme/largeTextContext';

export function ReadinessSection({ readiness }: { readiness: Readiness }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { fraction, ...counts } = readiness;
  return (
    <>
      <SectionGap />
      <SectionHeader title={t('statistics.readiness.title')} />
      <View className="flex-row items-center gap-4 px-4 pb-4">
        <View className="flex-1 gap-0.5">
          <Text variant="bodyLarge">
            {fraction === null
              ? t('statistics.readiness.pendingTitle')
              : t('statistics.readiness.estimate', { value: Math.round(fraction * 100) })}
          </Text>
          <Text color="textMuted">
            {t(`statistics.readiness.${fraction === null ? 'pending' : 'basis'}`, counts)}
          </Text>
        </View>
        {fraction !== null && !isLargeText && <ProgressRing size={64} fraction={fraction} />}
      </View>
    </>
  );
}
