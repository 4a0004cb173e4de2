import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { OrganIcon } from '~/components/OrganIcon';
import { Text } from '~/components/ui/Text';
import { type Organ, ORGANS } from '~/domain/catalog';
import { selectKeyCategory, useKeyStore } from '~/stores/keyStore';
import { useIsLargeText } from '~/theme/largeTextContext';

import { useKeySummary } from '../useKeySummary';

const MAX_BADGE_FONT_SCALE = 1.3;

export function CategoryTabs() {
  return (
    <View className="border-b border-divider">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-2">
          {ORGANS.map((category) => (
            <CategoryTab key={category} category={category} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

function CategoryTab({ category }: { category: Organ }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isSelected = useKeyStore((state) => state.category === category);
  const count = useKeySummary().choices.filter(({ trait }) => trait.category === category).length;
  const label = t(`key.categories.${category}`);
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? t('key.categoryWithChoices', { category: label, count }) : label}
      onPress={() => selectKeyCategory(category)}
      className="min-h-11 grow items-center pt-2.5 active:opacity-70"
    >
      {!isLargeText && <OrganIcon organ={category} size={24} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        className={clsx('pb-1.5', isLargeText ? 'px-2.5' : 'px-1.5 pt-0.5')}
      >
        {isLargeText && count > 0 ? `${label} (${count})` : label}
      </Text>
      <View
        className={clsx('h-[3px] w-11 rounded-full', isSelected ? 'bg-primary' : 'bg-transparent')}
      />
      {!isLargeText && count > 0 && (
        <View className="absolute left-1/2 top-1.5 ml-2.5 min-h-4 min-w-4 items-center justify-center rounded-full bg-primary px-1">
          <Text
            variant="microStrong"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BADGE_FONT_SCALE}
          >
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
