// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '~/domain/catalog';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { de: { translation: de }, en: { translation: en } },
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
