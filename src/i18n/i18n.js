// Hermes has no `Intl.PluralRules`, which i18next requires.
import 'intl-pluralrules';

import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { ja } from './locales/ja';

export const NAMESPACES = Object.keys(en);

i18n.use(initReactI18next).init({
  resources: { en, ja },
  lng: 'en',
  fallbackLng: 'en',
  ns: NAMESPACES,
  defaultNS: 'common',
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export { i18n };
