import i18next from 'i18next';
import { deviceLanguage } from '../services/device/deviceLanguage';
import * as english from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// The language is the device's at start and never changes, so screens call `t` with no hook.
void i18next.init({
  resources: { en: { translation: english } },
  lng: deviceLanguage().split('-')[0],
  fallbackLng: 'en',
  initAsync: false,
  // React shows strings as text, and a name that holds {{braces}} is skipped by default.
  interpolation: { escapeValue: false },
});
