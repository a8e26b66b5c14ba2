import { localeSchema, type Locale } from '@art-inventory/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as areas from './index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

function textsIn(locale: Locale) {
  const entries = Object.entries(areas).map(([area, texts]) => [area, texts[locale]]);
  return { translation: Object.fromEntries(entries) };
}

export function deviceLocale(): Locale {
  const spoken = getLocales().map(({ languageCode }) => localeSchema.safeParse(languageCode).data);
  return spoken.find(Boolean) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: textsIn('en'), fr: textsIn('fr') },
  lng: deviceLocale(),
  initAsync: false,
  // React escapes text itself, and a lot's title must never be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
