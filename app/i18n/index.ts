// Hermes has no Intl.PluralRules, without which i18next picks wrong Russian plurals.
import 'intl-pluralrules';

import { mapValues } from 'es-toolkit';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { INTERFACE_LANGUAGES } from '@/domain/languages';

import { SECTIONS } from './sections';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof SECTIONS]: (typeof SECTIONS)[Name]['en'] } };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    INTERFACE_LANGUAGES.map((language) => [
      language,
      { translation: mapValues(SECTIONS, (section) => section[language]) },
    ]),
  ),
  // React Native renders values as text, never as markup.
  interpolation: { escapeValue: false },
});
