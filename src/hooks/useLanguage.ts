import { useTranslation } from 'react-i18next';

import type { Language } from '~/domain/catalog';

/** Returns the interface language, which is also the language of portraits and traits. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
