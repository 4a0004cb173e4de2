import { useTranslation } from 'react-i18next';

import type { LevelCode } from '~/domain/catalog';
import { isSwissLevel, SWISS_LEVEL_NUMBERS } from '~/domain/levels';

import { useCatalog } from './useContent';

/** Returns a function that gives a certificate's own name, such as "200 Bellis". */
export function useLevelTitle(): (level: LevelCode) => string {
  const { t } = useTranslation();
  const { levels } = useCatalog();
  return (level) =>
    isSwissLevel(level)
      ? `${SWISS_LEVEL_NUMBERS[level]} ${levels[level].certificateName}`
      : `BANU ${t(`common.levels.${level}`)}`;
}
