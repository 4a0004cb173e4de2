import { useTranslation } from 'react-i18next';

import { ListRow } from '~/components/ui/ListRow';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { getLevelSpecies, LEVEL_CODES } from '~/domain/catalog';
import { useCatalog } from '~/hooks/useContent';
import { useLevelTitle } from '~/hooks/useLevelTitle';
import { useIsLargeText } from '~/theme/largeTextContext';

import type { ListDraft } from './NewListSheet';

interface CopyLevelSheetProps {
  onChoose: (draft: ListDraft) => void;
  onClose: () => void;
}

export function CopyLevelSheet({ onChoose, onClose }: CopyLevelSheetProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const catalog = useCatalog();
  const getLevelTitle = useLevelTitle();
  return (
    <Sheet title={t('lists.copyLevel')} onClose={onClose}>
      {LEVEL_CODES.map((level) => {
        const speciesIds = getLevelSpecies(catalog, level).map(({ id }) => id);
        const levelName = t(`common.levels.${level}`);
        const name = t('lists.copyName', { levelName });
        const countLabel = t('common.speciesCount', { count: speciesIds.length });
        return (
          <ListRow key={level} onPress={() => onChoose({ name, speciesIds })}>
            <Text variant="bodyLarge">{levelName}</Text>
            <Text color="textMuted">
              {isLargeText ? countLabel : `${getLevelTitle(level)} · ${countLabel}`}
            </Text>
          </ListRow>
        );
      })}
    </Sheet>
  );
}
