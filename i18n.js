import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './src/local/en.json';
import id from './src/local/id.json';

// No text has plural forms, since Hermes may lack Intl.PluralRules.
export const i18n = i18next.createInstance().use(initReactI18next);

i18n.init({
  resources: { id: { translation: id }, en: { translation: en } },
  lng: 'id',
  fallbackLng: 'id',
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});
