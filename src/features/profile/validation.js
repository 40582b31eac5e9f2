import { array, number, object, string } from 'yup';

import { i18n } from '../../i18n';
import { calculateAge } from '../../utils/days';
import { AVERAGE_SCORE_RANGE, MINIMUM_AGE } from '../../utils/golf';
import { getTextLength, normalizeInput, trimText } from '../../utils/text';

export const NICKNAME_LENGTH = { min: 2, max: 20 };
export const BIO_LENGTH = { min: 0, max: 500 };
const YEARS_PLAYING_RANGE = { min: 0, max: 80 };

/** Defers translation until validation, when the language is known. */
function buildMessage(key, values) {
  return () => i18n.t(`profile:validation.${key}`, values);
}

function buildTextField(messageKey, lengthRange) {
  return string()
    .transform(trimText)
    .test('length', buildMessage(messageKey, lengthRange), (text) => {
      const length = getTextLength(text);
      return length >= lengthRange.min && length <= lengthRange.max;
    });
}

/** Returns null for blank `text`, and NaN unless it has only ASCII or full-width digits. */
function parseWholeNumber(text) {
  const digits = normalizeInput(text);
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function buildNumberField(range) {
  const message = buildMessage('numberRange', range);
  return number()
    .transform((_parsedValue, text) => parseWholeNumber(text))
    .typeError(message)
    .min(range.min, message)
    .max(range.max, message);
}

/** Validates the form's values and converts them to the body of `PUT /me/profile`. */
export const profileRequestSchema = object({
  nickname: buildTextField('nickname', NICKNAME_LENGTH),
  gender: string().required(buildMessage('gender')),
  birthDate: string().test(
    'adult',
    () => i18n.t('auth:errors.underage'),
    (birthDate) => calculateAge(birthDate) >= MINIMUM_AGE,
  ),
  prefecture: string().required(buildMessage('prefecture')),
  skillLevel: string().required(buildMessage('skillLevel')),
  averageScore: buildNumberField(AVERAGE_SCORE_RANGE).nullable(),
  yearsPlaying: buildNumberField(YEARS_PLAYING_RANGE).required(
    buildMessage('numberRange', YEARS_PLAYING_RANGE),
  ),
  purposes: array().min(1, buildMessage('purposes')),
  bio: buildTextField('bio', BIO_LENGTH),
  photoKeys: array()
    .min(1, buildMessage('photos'))
    .test('uploaded', buildMessage('failedUploads'), (keys) => keys.every(Boolean)),
});
