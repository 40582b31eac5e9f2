import { boolean, object, string } from 'yup';

import { normalizeInput } from '../../utils/text';
import { birthDateField, buildMessage } from '../../utils/validation';

export const CODE_LENGTH = 6;
export const PASSWORD_LENGTH = { min: 8, max: 128 };

// The server validates the details. This pattern only catches an incomplete address.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`);

function getPasswordLength(password) {
  return [...password.normalize('NFKC')].length;
}

const emailField = string()
  .transform(normalizeInput)
  .matches(EMAIL_PATTERN, { message: buildMessage('auth:validation.email') });

const newPasswordField = string()
  .test(
    'min',
    buildMessage('auth:validation.passwordTooShort', PASSWORD_LENGTH),
    (password) => getPasswordLength(password) >= PASSWORD_LENGTH.min,
  )
  .test(
    'max',
    buildMessage('common:validation.tooLong', PASSWORD_LENGTH),
    (password) => getPasswordLength(password) <= PASSWORD_LENGTH.max,
  );

export const signUpSchema = object({
  email: emailField,
  password: newPasswordField,
  birthDate: birthDateField,
  hasConsented: boolean().isTrue(buildMessage('auth:validation.consent')),
});

export const passwordSignInSchema = object({
  email: emailField,
  password: string().required(buildMessage('auth:validation.password')),
});

export const codeSignInSchema = object({ email: emailField });

export const passwordResetSchema = object({ email: emailField, password: newPasswordField });

/** Returns the digits of the code in typed or pasted `text`, such as "４８２ ９１３" or a whole e-mail. */
export function extractCode(text) {
  const normalizedText = normalizeInput(text);
  const [code] = normalizedText.match(CODE_PATTERN) ?? [normalizedText.replace(/\D/g, '')];
  return code.slice(-CODE_LENGTH);
}
