import { i18n, NAMESPACES } from './i18n';

/**
 * Return the localized text for `error`: `errors.<error.code>` of any namespace, else the text for
 * `error.status`, else a general one.
 */
export function getErrorMessage(error) {
  const keys = [`errors.${error.code}`, `statusErrors.${error.status}`, 'unknownError'];
  return i18n.t(keys, { ns: NAMESPACES });
}
