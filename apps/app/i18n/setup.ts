import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React draws strings as text, and a title such as "$t(x)" must not be read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
