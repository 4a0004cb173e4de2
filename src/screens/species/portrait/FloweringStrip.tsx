import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { isMonthInPeriod } from '~/domain/speciesProfile';
import { useLanguage } from '~/hooks/useLanguage';
import { useIsLargeText } from '~/theme/largeTextContext';

// German and English months have the same initials.
const MONTH_INITIALS = Array.from('JFMAMJJASOND');

interface FloweringStripProps {
  firstMonth: number;
  lastMonth: number;
}

/**
 * The strip repeats the period that the header states, so it is not announced, and it is omitted
 * under large text, where twelve initials do not fit.
 */
export function FloweringStrip({ firstMonth, lastMonth }: FloweringStripProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const [first, last] = [firstMonth, lastMonth].map((month) =>
    new Date(2000, month - 1, 15).toLocaleDateString(language, { month: 'long' }),
  );
  return (
    <View>
      <SectionHeader
        title={t('species.flowering')}
        trailing={first === last ? first : t('species.monthRange', { first, last })}
      />
      {!isLargeText && (
        <View aria-hidden className="mx-4 flex-row overflow-hidden rounded-full bg-fieldFill">
          {MONTH_INITIALS.map((initial, index) => {
            const month = index + 1;
            const isFlowering = isMonthInPeriod(month, firstMonth, lastMonth);
            return (
              <View
                key={month}
                className={clsx(
                  'flex-1 items-center py-1.5',
                  isFlowering && 'bg-primary',
                  month === firstMonth && 'rounded-l-full',
                  month === lastMonth && 'rounded-r-full',
                )}
              >
                <Text
                  variant={isFlowering ? 'captionStrong' : 'caption'}
                  color={isFlowering ? 'onPrimary' : 'textMuted'}
                >
                  {initial}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}
