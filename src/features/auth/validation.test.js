import { extractCode, signUpSchema } from './validation';

function isValidField(name, value) {
  return signUpSchema.pick([name]).isValidSync({ [name]: value });
}

afterEach(() => jest.useRealTimers());

test.each([
  ['00:30 JST on the 18th birthday', '2027-03-31T15:30:00Z', true],
  ['one hour earlier', '2027-03-31T14:30:00Z', false],
])('checks the age by the day in Japan: %s', (_, now, isValid) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(isValidField('birthDate', '2009-04-01')).toBe(isValid);
});

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])('counts a password of %i astral characters by code points', (length, isValid) => {
  expect(isValidField('password', '𠮷'.repeat(length))).toBe(isValid);
});

test.each([
  ['482', '482'],
  ['４８２９１３', '482913'],
  [' 482 913 ', '482913'],
  ['Your code is 482913. It works for 10 minutes.', '482913'],
  ['11482913', '482913'],
])('extractCode(%j) is %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
