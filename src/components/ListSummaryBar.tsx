import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LevelCode } from '~/domain/catalog';
import type { ListResults } from '~/domain/search/listResults';
import { SPECIES_SORTS, type SpeciesSort } from '~/domain/search/sortSpecies';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useLevelTitle } from '~/hooks/useLevelTitle';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Icon } from './ui/Icon';
import { Select } from './ui/Select';
import { Text } from './ui/Text';

interface ListSummaryBarProps {
  countLabel: string;
  level: LevelCode | null;
  results: ListResults<unknown>;
  sort: SpeciesSort;
  onSortChange: (sort: SpeciesSort) => void;
}

/** The row count, and the sort picker or, during a search, how the hits were found. */
export function ListSummaryBar(props: ListSummaryBarProps) {
  const { countLabel, level, results, sort, onSortChange } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const getLevelTitle = useLevelTitle();
  const isApproximate = results.hits.some((hit) => hit.isApproximate);
  useAnnouncement(countLabel, { isChangeOnly: true });
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 bg-pageBackground px-4">
      <Text color="textMuted" className="shrink py-1">
        <Text variant="labelStrong">{countLabel}</Text>
        {level && !isLargeText && ` · ${getLevelTitle(level)}`}
      </Text>
      {isApproximate && (
        <Text variant={isLargeText ? 'caption' : 'body'} color="warning" className="shrink py-1">
          {t('species.similarSpellings')}
        </Text>
      )}
      {results.isSearch && !isApproximate && !isLargeText && (
        <Text color="textMuted" className="shrink py-1">
          {t('species.bestFirst')}
        </Text>
      )}
      {!results.isSearch && (
        <Select
          label={t('species.sort.label')}
          options={SPECIES_SORTS.map((value) => ({ value, label: t(`species.sort.${value}`) }))}
          value={sort}
          onChange={onSortChange}
        >
          <View className="flex-row items-center justify-end gap-1">
            <Icon name="swap-vertical" size={isLargeText ? 28 : 16} color="primary" />
            {!isLargeText && (
              <Text variant="labelStrong" color="primary" className="shrink">
                {t(`species.sort.${sort}`)}
              </Text>
            )}
          </View>
        </Select>
      )}
    </View>
  );
}
