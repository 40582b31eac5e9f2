export { getErrorMessage } from './errorMessages';
export {
  formatDay,
  formatDetails,
  formatList,
  formatRelativeDay,
  formatRelativeTime,
  formatTime,
  formatYen,
} from './formatters';
export { i18n } from './i18n';
export { LANGUAGE_PREFERENCES, useLanguageStore } from './language';
export { LanguageProvider } from './LanguageProvider';
