import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePlatform } from '../platform';
import { i18n } from './i18n';
import { LANGUAGES, useLanguageStore } from './language';

/** Provides i18next in the chosen language, or else in the device's first supported language. */
export function LanguageProvider({ children }) {
  const { getDeviceLanguages } = usePlatform();
  const preference = useLanguageStore((state) => state.preference);
  const candidates = preference === 'device' ? getDeviceLanguages() : [preference];
  const language = candidates.find((candidate) => LANGUAGES.includes(candidate)) ?? 'en';

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
