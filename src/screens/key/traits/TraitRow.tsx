import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { findPictogram } from '~/components/pictograms/findPictogram';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import type { Language, Trait } from '~/domain/catalog';
import { useLanguage } from '~/hooks/useLanguage';
import { useIsLargeText } from '~/theme/largeTextContext';

import { type TraitActions, TraitValueChip } from './TraitValueChip';
import { useKeySummary } from '../useKeySummary';

const GRID_PADDING = 12;
const MIN_COLUMN_WIDTH = 120;
// Label lengths in characters.
const MAX_LENGTH_FOR_THREE_COLUMNS = 9;
const MAX_LENGTH_FOR_TWO_COLUMNS = 17;
const PICTOGRAM_LENGTH = 2;

function getColumnCount(trait: Trait, language: Language, scaledWidth: number): number {
  const lengths = trait.values.map(
    (value) => value.label[language].length + (findPictogram(trait, value) ? PICTOGRAM_LENGTH : 0),
  );
  // A long label takes a whole line, and many of them would leave the grid ragged.
  const longLabelCount = lengths.filter((length) => length > MAX_LENGTH_FOR_TWO_COLUMNS).length;
  if (longLabelCount >= lengths.length / 3) return 1;
  if (lengths.length <= 2 || scaledWidth / 3 < MIN_COLUMN_WIDTH) return 2;
  return Math.max(...lengths) <= MAX_LENGTH_FOR_THREE_COLUMNS ? 3 : 2;
}

interface TraitRowProps extends TraitActions {
  trait: Trait;
  onSkip: (trait: Trait) => void;
}

export const TraitRow = memo(function TraitRow({ trait, onSkip, ...actions }: TraitRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { suggestedTrait, applicableTraits } = useKeySummary();
  const isSuggested = suggestedTrait === trait;
  const isApplicable = applicableTraits.has(trait);
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const gridWidth = width - 2 * GRID_PADDING;
  const columnCount = isLargeText ? 1 : getColumnCount(trait, language, gridWidth / fontScale);
  const columnWidth = Math.floor(gridWidth / columnCount);
  const openHelp = () => actions.onOpenHelp(trait);
  return (
    <View className="border-b border-divider pb-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={openHelp}
        className="flex-row items-start pl-4 pr-1.5 pt-1"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="min-h-11 max-w-full justify-center">
            <Text role="heading" variant="headline" color={isApplicable ? 'text' : 'textMuted'}>
              {trait.label[language]}
            </Text>
          </View>
          {isSuggested && <SuggestionBadge onSkip={() => onSkip(trait)} />}
        </View>
        <IconButton
          icon="help-circle-outline"
          color="textMuted"
          label={t('key.help.open', { trait: trait.label[language] })}
          onPress={openHelp}
        />
      </Pressable>
      <View className="flex-row flex-wrap" style={{ paddingHorizontal: GRID_PADDING }}>
        {trait.values.map((value, index) => (
          // Index keys let the list recycle the chips along with the row.
          <TraitValueChip key={index} {...{ trait, value }} minWidth={columnWidth} {...actions} />
        ))}
        {/* Zero-height fillers keep the chips of an incomplete last line at column width. */}
        {Array.from({ length: columnCount - 1 }, (_, index) => (
          <View key={index} className="grow" style={{ width: columnWidth }} />
        ))}
      </View>
    </View>
  );
});

function SuggestionBadge({ onSkip }: { onSkip: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="max-w-full grow flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="min-h-5 justify-center rounded-badge bg-badgeSwissFill px-2">
        <Text variant="microStrong" color="badgeSwissText">
          {t('key.bestNext')}
        </Text>
      </View>
      <Button variant="text" label={t('key.skip')} onPress={onSkip} />
    </View>
  );
}
