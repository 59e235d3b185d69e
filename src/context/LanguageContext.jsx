import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../i18n';
import { usePreferences } from './ServicesContext';

export function LanguageProvider({ children }) {
  const { language } = usePreferences();
  useEffect(() => void i18n.changeLanguage(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
