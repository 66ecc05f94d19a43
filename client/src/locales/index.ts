import type { Language } from '@footlight/domain';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

function deviceLanguage(): Language {
  const known = getLocales().find(
    ({ languageCode }) => languageCode === 'de' || languageCode === 'en',
  );
  return known?.languageCode === 'de' ? 'de' : 'en';
}

void i18next.use(initReactI18next).init({
  resources: { en, de },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export function applyLanguage(choice: Language | 'system'): void {
  void i18next.changeLanguage(choice === 'system' ? deviceLanguage() : choice);
}
