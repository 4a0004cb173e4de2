import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Taxon } from '~/domain/catalog';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ScientificName } from './ScientificName';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

/** Opens the portrait of a family or genus. The 36 pt pill sits in a 44 pt target. */
export function RankChip({ taxon, isRankHidden }: { taxon: Taxon; isRankHidden?: boolean }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const push = usePush();
  const { rank, scientificName } = taxon;
  const rankLabel = t(`common.ranks.${rank}`);
  return (
    <Pressable
      role="button"
      aria-label={`${rankLabel} ${scientificName}`}
      onPress={() => push('TaxonPortrait', { rank, scientificName })}
      className="max-w-full py-1 active:opacity-70"
    >
      <View className="min-h-9 flex-row items-center gap-0.5 rounded-[18px] bg-fieldFill pl-3 pr-1.5">
        <View
          className={clsx(
            'shrink flex-row flex-wrap items-center',
            isLargeText ? 'gap-x-2.5' : 'gap-x-1',
          )}
        >
          {!isRankHidden && (
            <Text variant="caption" color="textMuted">
              {rankLabel}
            </Text>
          )}
          <ScientificName
            name={scientificName}
            isUpright={rank === 'family'}
            color="text"
            className="shrink"
          />
        </View>
        <Icon name="chevron-forward" size={14} color="textMuted" />
      </View>
    </Pressable>
  );
}
