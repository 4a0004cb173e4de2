import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import type { MatchedRow } from '~/domain/lists/importPreview';

import { SelectableSpeciesRow } from '../SelectableSpeciesRow';
import { formatRowText } from './PreviewRow';

interface CandidateSheetProps {
  row: MatchedRow;
  pickedIds: readonly number[];
  onChange: (pickedIds: readonly number[]) => void;
  onClose: () => void;
}

/** Several species can be picked, because a row may name more than one. */
export function CandidateSheet({ row, pickedIds, onChange, onClose }: CandidateSheetProps) {
  const { t } = useTranslation();
  const confirmPicks = () => {
    onChange(pickedIds);
    onClose();
  };
  return (
    <Sheet title={t('lists.import.chooseTitle')} onClose={onClose}>
      <Text variant="paragraph" color="textSecondary" className="px-4 pb-2">
        {formatRowText(row)}
      </Text>
      {row.candidates.map((species) => {
        const isChecked = pickedIds.includes(species.id);
        const otherIds = pickedIds.filter((id) => id !== species.id);
        return (
          <SelectableSpeciesRow
            key={species.id}
            species={species}
            isChecked={isChecked}
            onPress={() => onChange(isChecked ? otherIds : [...otherIds, species.id])}
          />
        );
      })}
      <View className="px-4 pt-4">
        <Button
          variant={pickedIds.length > 0 ? 'filled' : 'neutral'}
          label={t(pickedIds.length > 0 ? 'common.done' : 'lists.import.leaveOut')}
          onPress={confirmPicks}
        />
      </View>
    </Sheet>
  );
}
