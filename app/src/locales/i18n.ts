import type { Locale } from '@b2b/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { writeNumber } from '../utils/numbers';
import * as de from './de';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Locale, { translation: Record<keyof typeof en, object> }> = {
  en: { translation: { ...en } },
  de: { translation: { ...de } },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  initAsync: false,
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});

// "{{count, integer}}" in a string gives "1,200" or "1.200".
i18n.services.formatter?.add('integer', (count: number, language) =>
  writeNumber(String(count), language as Locale),
);
