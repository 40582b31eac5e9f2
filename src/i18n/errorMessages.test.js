import { getErrorMessage } from './errorMessages';
import { i18n } from './i18n';

test("prefers the text of the code, in any feature's namespace", () => {
  i18n.addResource('en', 'verification', 'errors.sample_code', 'Sample text');

  expect(getErrorMessage({ code: 'sample_code', status: 404 })).toBe('Sample text');
});

test('uses the text of the status for an unknown code', () => {
  expect(getErrorMessage({ code: 'new_code', status: 413 })).toBe('That’s too large to send.');
});

test('uses a general text for an error without a code or status', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
