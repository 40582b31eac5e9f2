import { getLocales } from 'react-native-localize';

export function getDeviceLanguages() {
  return getLocales().map((locale) => locale.languageCode);
}
