import { array, number, object, string } from 'yup';

import { AVERAGE_SCORE_RANGE } from '../../utils/golf';
import { normalizeInput } from '../../utils/text';
import { birthDateField, buildMessage, buildTextField } from '../../utils/validation';

export const NICKNAME_LENGTH = { min: 2, max: 20 };
export const BIO_LENGTH = { min: 0, max: 500 };
const YEARS_PLAYING_RANGE = { min: 0, max: 80 };

/** Returns null for blank `text`, and NaN unless it has only ASCII or full-width digits. */
function parseWholeNumber(text) {
  const digits = normalizeInput(text);
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function buildNumberField(range) {
  const message = buildMessage('profile:validation.numberRange', range);
  return number()
    .transform((_parsedValue, text) => parseWholeNumber(text))
    .typeError(message)
    .min(range.min, message)
    .max(range.max, message);
}

/** Validates the form's values and converts them to the body of `PUT /me/profile`. */
export const profileRequestSchema = object({
  nickname: buildTextField(NICKNAME_LENGTH, 'profile:validation.nickname'),
  gender: string().required(buildMessage('profile:validation.gender')),
  birthDate: birthDateField,
  prefecture: string().required(buildMessage('profile:validation.prefecture')),
  skillLevel: string().required(buildMessage('profile:validation.skillLevel')),
  averageScore: buildNumberField(AVERAGE_SCORE_RANGE).nullable(),
  yearsPlaying: buildNumberField(YEARS_PLAYING_RANGE).required(
    buildMessage('profile:validation.numberRange', YEARS_PLAYING_RANGE),
  ),
  purposes: array().min(1, buildMessage('profile:validation.purposes')),
  bio: buildTextField(BIO_LENGTH),
  photoKeys: array()
    .min(1, buildMessage('profile:validation.photos'))
    .test('uploaded', buildMessage('profile:validation.failedUploads'), (keys) =>
      keys.every(Boolean),
    ),
});
