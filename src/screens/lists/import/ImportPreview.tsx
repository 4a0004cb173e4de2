import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { Text } from '~/components/ui/Text';
import { groupBy } from '~/domain/groupBy';
import {
  getImportedSpeciesIds,
  getSoleSuggestionRows,
  type MatchedRow,
  type Picks,
} from '~/domain/lists/importPreview';
import type { MatchStatus } from '~/domain/lists/matchCells';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsLargeText } from '~/theme/largeTextContext';

import { CandidateSheet } from './CandidateSheet';
import { AmbiguousRow, MatchedSpeciesRow, UnmatchedRow } from './PreviewRow';

const STATUSES = ['matched', 'ambiguous', 'unmatched'] as const;
// The preview opens on the rows that most need the user's attention.
const STATUSES_BY_URGENCY = ['ambiguous', 'unmatched', 'matched'] as const;

interface ImportPreviewProps {
  /** At least one row. */
  rows: MatchedRow[];
  picks: Picks;
  onChangePicks: (picks: Picks) => void;
  onImport: (speciesIds: number[]) => void;
}

export function ImportPreview({ rows, picks, onChangePicks, onImport }: ImportPreviewProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const rowsByStatus = useMemo(() => groupBy(rows, ({ status }) => status), [rows]);
  const speciesIds = useMemo(() => getImportedSpeciesIds(rows, picks), [rows, picks]);
  const suggestionRows = useMemo(() => getSoleSuggestionRows(rows, picks), [rows, picks]);
  const [shownStatus, setShownStatus] = useState<MatchStatus>(
    STATUSES_BY_URGENCY.find((status) => rowsByStatus.has(status))!,
  );
  const [openRow, setOpenRow] = useState<MatchedRow | null>(null);
  const statusOptions = STATUSES.map((status) => ({
    value: status,
    label: `${t(`lists.import.sections.${status}`)} ${rowsByStatus.get(status)?.length ?? 0}`,
  }));
  useAnnouncement(statusOptions.map(({ label }) => label).join(', '));

  const acceptSuggestions = () => {
    const nextPicks = new Map(picks);
    suggestionRows.forEach((row) => nextPicks.set(row, [row.candidates[0].id]));
    onChangePicks(nextPicks);
  };

  const renderRow = (row: MatchedRow) => {
    if (row.status === 'matched') return <MatchedSpeciesRow row={row} />;
    if (row.status === 'unmatched') return <UnmatchedRow row={row} />;
    return <AmbiguousRow row={row} pickedIds={picks.get(row)} onPress={() => setOpenRow(row)} />;
  };

  const hint = (
    <Text color="textSecondary" className="bg-pageBackground px-4 py-3">
      {rowsByStatus.has(shownStatus)
        ? t(`lists.import.sectionHints.${shownStatus}`)
        : t('lists.import.noRows')}
    </Text>
  );
  const header = (
    <View>
      <View className="px-4 pb-3 pt-1">
        <SegmentedControl
          label={t('lists.import.previewTitle')}
          options={statusOptions}
          value={shownStatus}
          onChange={setShownStatus}
        />
      </View>
      {!isLargeText && hint}
      {shownStatus === 'ambiguous' && suggestionRows.length > 0 && (
        <View className="items-start border-b border-divider px-4">
          <Button
            variant="text"
            icon="checkmark-done"
            label={
              isLargeText
                ? t('lists.import.acceptSuggestionsShort')
                : t('lists.import.acceptSuggestions', { count: suggestionRows.length })
            }
            onPress={acceptSuggestions}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <FlashList
        data={rowsByStatus.get(shownStatus) ?? []}
        getItemType={({ status }) => status}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={isLargeText ? hint : null}
        renderItem={({ item }) => renderRow(item)}
      />
      <ActionBar hasDivider>
        <Button
          className="grow"
          label={
            isLargeText
              ? t('lists.import.saveShort')
              : t('lists.import.save', { count: speciesIds.length })
          }
          isDisabled={speciesIds.length === 0}
          onPress={() => onImport(speciesIds)}
        />
      </ActionBar>
      {openRow && (
        <CandidateSheet
          row={openRow}
          pickedIds={picks.get(openRow) ?? []}
          onChange={(pickedIds) => onChangePicks(new Map(picks).set(openRow, pickedIds))}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}
