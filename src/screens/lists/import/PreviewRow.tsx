import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '~/components/images/Thumbnail';
import { ScientificName } from '~/components/ScientificName';
import { SpeciesNames } from '~/components/SpeciesNames';
import { Icon } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import type { MatchedRow } from '~/domain/lists/importPreview';
import { useIsLargeText } from '~/theme/largeTextContext';

const MAX_SHOWN_CELL_COUNT = 4;

export function formatRowText({ cells }: MatchedRow): string {
  const shownText = cells.slice(0, MAX_SHOWN_CELL_COUNT).join(' · ');
  return cells.length > MAX_SHOWN_CELL_COUNT ? `${shownText} …` : shownText;
}

function useRowLocation({ sheetName, rowNumber }: MatchedRow): string {
  const { t } = useTranslation();
  return sheetName === null
    ? t('lists.import.row', { rowNumber })
    : t('lists.import.sheetRow', { sheetName, rowNumber });
}

export function MatchedSpeciesRow({ row }: { row: MatchedRow }) {
  const [species] = row.candidates;
  const isLargeText = useIsLargeText();
  return (
    <View accessible className="flex-row items-center gap-3 pl-4">
      {!isLargeText && <Thumbnail species={species} />}
      <View className="min-h-18 flex-1 justify-center border-b border-divider py-2 pr-4">
        <SpeciesNames species={species} />
        <Text variant="caption" color="textMuted">
          {useRowLocation(row)}: {formatRowText(row)}
        </Text>
      </View>
    </View>
  );
}

export function UnmatchedRow({ row }: { row: MatchedRow }) {
  return (
    <View accessible className="ml-4 min-h-13 justify-center border-b border-divider py-2 pr-4">
      <Text variant="bodyLarge">{formatRowText(row)}</Text>
      <Text variant="caption" color="textMuted">
        {useRowLocation(row)}
      </Text>
    </View>
  );
}

interface AmbiguousRowProps {
  row: MatchedRow;
  /** Undefined while the row is undecided. */
  pickedIds?: readonly number[];
  onPress: () => void;
}

export function AmbiguousRow({ row, pickedIds, onPress }: AmbiguousRowProps) {
  const { t } = useTranslation();
  const pickedSpecies = row.candidates.filter(({ id }) => pickedIds?.includes(id));
  const [firstCandidate] = row.candidates;
  const suggestion =
    row.candidates.length === 1
      ? t('lists.import.suggestion', { name: firstCandidate.scientificName })
      : t('lists.import.candidateCount', { count: row.candidates.length });
  const leading =
    pickedSpecies.length > 0 ? (
      <Icon name="checkmark-circle" size={26} color="primary" />
    ) : (
      <Icon name="help-circle-outline" size={26} color={pickedIds ? 'textMuted' : 'warning'} />
    );
  return (
    <ListRow leading={leading} onPress={onPress}>
      <Text variant="bodyLarge">{formatRowText(row)}</Text>
      {pickedSpecies.map(({ id, scientificName }) => (
        <ScientificName key={id} name={scientificName} />
      ))}
      {pickedSpecies.length === 0 && (
        <Text color="textSecondary">{pickedIds ? t('lists.import.leftOut') : suggestion}</Text>
      )}
      <Text variant="caption" color="textMuted">
        {useRowLocation(row)}
      </Text>
    </ListRow>
  );
}
