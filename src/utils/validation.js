/** The yup fields that several forms share. */
import { string } from 'yup';

import { i18n } from '../i18n';
import { calculateAge } from './days';
import { MINIMUM_AGE } from './golf';
import { getTextLength, trimText } from './text';

/** Defers translation until validation, when the language is known. */
export function buildMessage(key, values) {
  return () => i18n.t(key, values);
}

/** Builds a field that trims its text, which must then have `min` to `max` characters. */
export function buildTextField({ min = 0, max }, messageKey = 'common:validation.tooLong') {
  return string()
    .transform(trimText)
    .test('length', buildMessage(messageKey, { min, max }), (text) => {
      const length = getTextLength(text);
      return length >= min && length <= max;
    });
}

export const birthDateField = string()
  .required(buildMessage('auth:validation.birthDate'))
  .test(
    'adult',
    buildMessage('auth:errors.underage'),
    (birthDate) => !birthDate || calculateAge(birthDate) >= MINIMUM_AGE,
  );
