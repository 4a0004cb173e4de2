import { clsx } from 'clsx';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { findPictogram } from '~/components/pictograms/findPictogram';
import { TraitValuePictogram } from '~/components/pictograms/TraitValuePictogram';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Trait, TraitValue } from '~/domain/catalog';
import { getChoiceCode } from '~/domain/key/keyAnswers';
import { useLanguage } from '~/hooks/useLanguage';
import { useKeyStore } from '~/stores/keyStore';

import { useKeySummary } from '../useKeySummary';

const ICON_SIZE = 22;
const PADDING = 4;
const PADDING_STYLE = { padding: PADDING };

export interface TraitActions {
  onToggleValue: (trait: Trait, value: TraitValue) => void;
  onOpenHelp: (trait: Trait) => void;
}

interface TraitValueChipProps extends TraitActions {
  trait: Trait;
  value: TraitValue;
  minWidth: number;
}

/** A value that would leave no match is muted but selectable: it can still give close species. */
export const TraitValueChip = memo(function TraitValueChip(props: TraitValueChipProps) {
  const { trait, value, minWidth, onToggleValue, onOpenHelp } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const count = useKeySummary().remainingCounts[value.id];
  const choiceCode = getChoiceCode(trait, value);
  const isSelected = useKeyStore(({ answers }) => answers.choiceCodes.includes(choiceCode));
  const label = value.label[language];
  const unselectedColor = count === 0 ? 'textMuted' : 'text';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('key.valueWithCount', { trait: trait.label[language], value: label, count })}
      onPress={() => onToggleValue(trait, value)}
      onLongPress={() => onOpenHelp(trait)}
      className="max-w-full grow active:opacity-70"
      style={PADDING_STYLE}
    >
      <View
        className={clsx(
          'min-h-9 grow flex-row items-center gap-1 rounded-[20px] border py-0.5 pl-2 pr-2.5',
          isSelected && 'border-primary bg-primary',
          !isSelected && (count === 0 ? 'border-fieldFill bg-fieldFill' : 'border-border'),
        )}
        // On the growing parent, Yoga and browsers would distribute the free width differently.
        style={{ minWidth: minWidth - 2 * PADDING }}
      >
        {isSelected ? (
          <Icon
            name="checkmark"
            size={findPictogram(trait, value) ? ICON_SIZE : 16}
            color="onPrimary"
          />
        ) : (
          <TraitValuePictogram
            trait={trait}
            value={value}
            size={ICON_SIZE}
            color={unselectedColor}
          />
        )}
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : unselectedColor}
          className="min-w-0 shrink grow pl-0.5"
        >
          {label}
        </Text>
        <Text variant="micro" color={isSelected ? 'onPrimary' : 'textMuted'}>
          {count}
        </Text>
      </View>
    </Pressable>
  );
});
