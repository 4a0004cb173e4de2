import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { BottomInset } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import type { KeyResult } from '~/domain/key/scoring';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ResultRow } from './ResultRow';
import { useCoverageNote } from './useCoverageNote';
import { ChoiceChips } from '../header/ChoiceChips';
import { useKeySummary } from '../useKeySummary';

export function ResultList({ results }: { results: KeyResult[] }) {
  return (
    <FlashList
      data={results}
      keyExtractor={({ species }) => String(species.id)}
      // Removing a choice changes the ranking, and the list must then stay at its top.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ResultRow result={item} />}
      ListHeaderComponent={ResultListHeader}
      ListFooterComponent={ResultListFooter}
    />
  );
}

function ResultListHeader() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const coverageNote = useCoverageNote();
  const safetyNote = t('key.results.safety');
  const { matchCount, closeCount } = useKeySummary();
  return (
    <View>
      <ChoiceChips />
      <View className="mt-2 gap-1.5 bg-pageBackground px-4 py-3">
        <Text variant="labelStrong">
          {t('key.matchCount', { count: matchCount })}
          <Text color="textMuted">{`, ${t('key.closeCount', { count: closeCount })}`}</Text>
        </Text>
        <View className="flex-row gap-1.5">
          {!isLargeText && <Icon name="information-circle-outline" size={16} color="textMuted" />}
          <Text variant="caption" color="textMuted" className="flex-1">
            {isLargeText ? safetyNote : `${coverageNote} ${safetyNote}`}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** Under large text the coverage note moves here, so that the first result is in view. */
function ResultListFooter() {
  const isLargeText = useIsLargeText();
  const coverageNote = useCoverageNote();
  return (
    <>
      {isLargeText && (
        <Text variant="caption" color="textMuted" className="px-4 pt-3">
          {coverageNote}
        </Text>
      )}
      <BottomInset />
    </>
  );
}
