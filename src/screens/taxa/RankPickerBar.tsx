import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Select, type SelectOption } from '~/components/ui/Select';
import { Text } from '~/components/ui/Text';
import type { TaxonRank } from '~/domain/catalog';

interface RankPickerBarProps {
  label: string;
  options: SelectOption<TaxonRank>[];
  value: TaxonRank;
  onChange: (rank: TaxonRank) => void;
  trailing: ReactNode;
}

/** Replaces the title and the segmented control under large text, where they take five lines. */
export function RankPickerBar({ trailing, ...selectProps }: RankPickerBarProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-13 flex-row items-center justify-between pl-4 pr-1.5">
      <Select align="start" {...selectProps}>
        <View className="flex-row items-center gap-1">
          <Text variant="titleLarge" className="shrink">
            {t(`taxa.plural.${selectProps.value}`)}
          </Text>
          <Icon name="chevron-down" size={24} color="primary" />
        </View>
      </Select>
      {trailing}
    </View>
  );
}
