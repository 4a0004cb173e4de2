import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { scrollToKeyTrait } from '~/stores/keyStore';
import { useIsLargeText } from '~/theme/largeTextContext';

import { useKeySummary } from '../useKeySummary';

/** Opens the suggested trait, whichever category is showing. */
export function SuggestionButton() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const trait = useKeySummary().suggestedTrait;
  if (!trait) return null;
  return (
    <Pressable
      role="button"
      aria-label={t('key.openSuggestion', { trait: trait.label[language] })}
      onPress={() => scrollToKeyTrait(trait)}
      className="shrink py-1 active:opacity-70"
    >
      <View className="min-h-9 flex-row items-center gap-2 rounded-full border border-primary pl-4 pr-2.5">
        <View className="shrink">
          <Text variant={isLargeText ? 'captionStrong' : 'micro'} color="primary">
            {t('key.bestNext')}
          </Text>
          {!isLargeText && <Text variant="captionStrong">{trait.label[language]}</Text>}
        </View>
        <Icon name="arrow-forward" size={16} color="primary" />
      </View>
    </Pressable>
  );
}
