import { useTranslation } from 'react-i18next';

import { useCatalog } from '~/hooks/useContent';

/** Returns the reminder that the key covers only the catalog's species. */
export function useCoverageNote(): string {
  const { t } = useTranslation();
  return t('key.results.coverage', { speciesCount: useCatalog().species.length });
}
