import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { LEVEL_CODES, type LevelCode } from '~/domain/catalog';
import { useDeferredChange } from '~/hooks/useDeferredChange';

import { Chip } from './ui/Chip';

interface LevelFilterProps {
  /** Null selects all levels. */
  level: LevelCode | null;
  onChange: (level: LevelCode | null) => void;
}

export function LevelFilter({ level, onChange }: LevelFilterProps) {
  const { t } = useTranslation();
  const [shownLevel, changeLevel] = useDeferredChange(level, onChange);
  return (
    <View role="radiogroup" aria-label={t('species.levelFilter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-1 px-4 pb-1.5"
      >
        {[null, ...LEVEL_CODES].map((option) => (
          <Chip
            key={option ?? 'all'}
            isStretched
            label={option ? t(`common.levels.${option}`) : t('common.allLevels')}
            isSelected={option === shownLevel}
            onPress={() => changeLevel(option)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
