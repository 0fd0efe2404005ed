import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as de from './de';
import * as en from './en';

export type Language = 'de' | 'en';

export const LANGUAGE_NAMES: Record<Language, string> = { de: 'Deutsch', en: 'English' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

// The annotation fails the type check when English lacks a subject that German has.
const resources: Record<Language, { translation: typeof de }> = {
  de: { translation: { ...de } },
  en: { translation: { ...en } },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'de',
  fallbackLng: 'de',
  initAsync: false,
  interpolation: { escapeValue: false }, // React Native renders strings as text, never as markup.
});
