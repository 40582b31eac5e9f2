export { getErrorMessage } from './errorMessages';
export {
  formatDay,
  formatDetails,
  formatList,
  formatPrice,
  formatRelativeDay,
  formatRelativeTime,
  formatTime,
} from './formatters';
export { i18n } from './i18n';
export { LANGUAGE_PREFERENCES, useLanguageStore } from './language';
export { LanguageProvider } from './LanguageProvider';
