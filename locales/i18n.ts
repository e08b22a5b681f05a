// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings go into native text, never into HTML.
  interpolation: { escapeValue: false },
});

/** For services. Components use useTranslation. */
export const t = i18n.t;
