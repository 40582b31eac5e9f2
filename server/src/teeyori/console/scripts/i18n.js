import { en } from './locales/en.js';
import { ja } from './locales/ja.js';

const LANGUAGE_KEY = 'language';
const MESSAGES = { en, ja };

export function getLanguage() {
  const preference = localStorage.getItem(LANGUAGE_KEY) ?? navigator.language;
  return preference.startsWith('ja') ? 'ja' : 'en';
}

export function toggleLanguage() {
  localStorage.setItem(LANGUAGE_KEY, getLanguage() === 'ja' ? 'en' : 'ja');
}

/** Returns the text of `key`. A message that is a function is called with `values`. */
export function t(key, ...values) {
  const message = MESSAGES[getLanguage()][key];
  if (message === undefined) {
    throw new Error(`translation key ${key} is missing in language ${getLanguage()}`);
  }
  return typeof message === 'function' ? message(...values) : message;
}

export function getErrorMessage(error) {
  const key = `error.${error.code}`;
  return t(key in en ? key : 'error.unknown');
}
