import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { TraitValuePictogram } from '~/components/pictograms/TraitValuePictogram';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { Choice } from '~/domain/key/keyAnswers';
import { useLanguage } from '~/hooks/useLanguage';
import { toggleKeyChoice } from '~/stores/keyStore';
import { useIsLargeText } from '~/theme/largeTextContext';

import { useKeySummary } from '../useKeySummary';

/** The selected values, newest first. The row has the same height when it is empty. */
export function ChoiceChips({ leading }: { leading?: ReactNode }) {
  const { t } = useTranslation();
  const choices = [...useKeySummary().choices].reverse();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="min-h-11 items-center gap-2 px-4"
      >
        {leading}
        {choices.map((choice) => (
          <ChoiceChip key={choice.code} choice={choice} />
        ))}
        {choices.length === 0 && !leading && <Text color="textMuted">{t('key.noChoices')}</Text>}
      </ScrollView>
    </View>
  );
}

const ChoiceChip = memo(function ChoiceChip({ choice }: { choice: Choice }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const labels = { trait: choice.trait.label[language], value: choice.value.label[language] };
  return (
    <Pressable
      role="button"
      aria-label={t('key.removeChoice', labels)}
      onPress={() => toggleKeyChoice(choice.code)}
      className="py-1 active:opacity-70"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-primarySubtle pl-3 pr-2.5">
        <TraitValuePictogram trait={choice.trait} value={choice.value} size={20} color="primary" />
        <View className={clsx(isLargeText && 'flex-row items-center gap-2')}>
          <Text variant="micro" color="textSecondary">
            {labels.trait}
          </Text>
          <Text variant="captionStrong" color="primary">
            {labels.value}
          </Text>
        </View>
        <Icon name="close" size={16} color="primary" />
      </View>
    </Pressable>
  );
});
