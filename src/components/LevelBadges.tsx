import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LevelCode } from '~/domain/catalog';
import { getLowestLevels, isSwissLevel, SWISS_LEVEL_NUMBERS } from '~/domain/levels';
import type { ColorToken } from '~/theme/colors';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Text } from './ui/Text';

const SWISS_STYLE = { className: 'bg-badgeSwissFill', color: 'badgeSwissText' } as const;
const BADGE_STYLES: Record<LevelCode, { className: string; color: ColorToken }> = {
  L1: SWISS_STYLE,
  L2: SWISS_STYLE,
  L3: SWISS_STYLE,
  BRONZE: { className: 'bg-badgeBronzeFill', color: 'badgeBronzeText' },
  SILVER: { className: 'bg-badgeSilverFill', color: 'badgeSilverText' },
};

interface LevelBadgesProps {
  levels: LevelCode[];
  /** Shows only the lowest level of each country, for list rows. */
  isCompact?: boolean;
}

export function LevelBadges({ levels, isCompact = false }: LevelBadgesProps) {
  const { t } = useTranslation();
  const isStacked = !useIsLargeText() && isCompact;
  return (
    <View className={clsx('gap-1', isStacked ? 'items-end' : 'shrink flex-row flex-wrap')}>
      {(isCompact ? getLowestLevels(levels) : levels).map((level) => (
        <View
          key={level}
          className={clsx(
            'min-h-5 justify-center rounded-badge px-1.5',
            BADGE_STYLES[level].className,
          )}
        >
          <Text variant="microStrong" color={BADGE_STYLES[level].color}>
            {isSwissLevel(level) ? SWISS_LEVEL_NUMBERS[level] : t(`common.levels.${level}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
