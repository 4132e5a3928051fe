import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { formatNumber } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** For text outside components; components call `useTranslation`. */
export const i18n = createInstance();

// Every number in a sentence is written as the phone's locale writes it.
const numbers: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: (value) => (typeof value === 'number' ? formatNumber(value) : value),
};

void i18n
  .use(initReactI18next)
  .use(numbers)
  .init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
