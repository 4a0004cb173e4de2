import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { OrganIcon } from '~/components/OrganIcon';
import { Text } from '~/components/ui/Text';
import { type Organ, ORGANS } from '~/domain/catalog';
import { selectKeyCategory, useKeyStore } from '~/stores/keyStore';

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
  const isSelected = useKeyStore((state) => state.category === category);
  const count = useKeySummary(
    ({ choices }) => choices.filter(({ trait }) => trait.category === category).length,
  );
  const label = t(`key.categories.${category}`);
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? t('key.categoryWithChoices', { category: label, count }) : label}
      onPress={() => selectKeyCategory(category)}
      className="min-w-14 grow items-center px-1.5 pt-2.5 active:opacity-70"
    >
      <OrganIcon organ={category} size={24} color={color} />
      <Text variant="captionStrong" color={color} className="pb-1.5 pt-0.5">
        {label}
      </Text>
      <View
        className={clsx('h-[3px] w-11 rounded-full', isSelected ? 'bg-primary' : 'bg-transparent')}
      />
      {count > 0 && (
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
