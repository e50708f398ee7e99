import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_CATALOGUE } from './english-catalogue';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_CATALOGUE };
  }
}

export const i18n = createInstance();

// Hermes may lack Intl.PluralRules. i18next then selects `_one` for a count of
// 1 and `_other` otherwise, which is correct for English only.
i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: ENGLISH_CATALOGUE } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names.
  interpolation: { escapeValue: false },
});
