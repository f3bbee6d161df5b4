import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLanguage } from '../services/device/deviceLanguage';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  resources: { en: { translation: english } },
  lng: deviceLanguage().split('-')[0],
  fallbackLng: 'en',
  initAsync: false,
  // React shows strings as text, and a name that holds {{braces}} is skipped by default.
  interpolation: { escapeValue: false },
});
