import { buildCurrentUser } from '../../testing/factories';
import { addToDay, getToday } from '../../utils/days';
import { buildFormValues } from './formValues';
import { profileRequestSchema } from './validation';

// Five code points: three emoji and two zero-width joiners.
const JOINED_EMOJI = '👨‍👩‍👧';

function validateField(name, value) {
  const values = { ...buildFormValues(buildCurrentUser().profile), [name]: value };
  return profileRequestSchema.validateSync(values)[name];
}

test.each([
  ['averageScore', '９６', 96],
  ['averageScore', ' 60 ', 60],
  ['averageScore', '150', 150],
  ['averageScore', '', null],
  ['yearsPlaying', '０', 0],
  ['yearsPlaying', '８０\u3000', 80],
  ['nickname', '\u3000みさき ', 'みさき'],
  ['bio', '\u200b\n', ''],
])('converts %s %j to %j', (name, value, expected) => {
  expect(validateField(name, value)).toBe(expected);
});

test.each([
  ['averageScore', '59', 'from 60 to 150'],
  ['averageScore', '１５１', 'from 60 to 150'],
  ['averageScore', '96.5', 'whole number'],
  ['averageScore', '1e2', 'whole number'],
  ['yearsPlaying', '', 'from 0 to 80'],
  ['yearsPlaying', '81', 'from 0 to 80'],
  ['nickname', '𠮷', 'Use 2 to 20 characters.'],
  ['nickname', '\u200b\u200b', 'Use 2 to 20 characters.'],
  ['purposes', [], 'Choose at least one.'],
  ['photoKeys', [], 'Add at least one photo.'],
  ['photoKeys', ['key', null], 'Retry or remove'],
])('refuses %s %j', (name, value, expectedMessage) => {
  expect(() => validateField(name, value)).toThrow(expectedMessage);
});

test('refuses the birth date of a 17-year-old', () => {
  const birthDate = addToDay(getToday(), -17, 'year');

  expect(() => validateField('birthDate', birthDate)).toThrow('You must be 18 or older.');
});

describe.each([
  ['nickname', 20],
  ['bio', 500],
])('%s with surrogate pairs and joined emoji', (name, limit) => {
  const textAtLimit = JOINED_EMOJI + '𠮷'.repeat(limit - 5);

  test(`is accepted at ${limit} code points`, () => {
    expect(validateField(name, textAtLimit)).toBe(textAtLimit);
  });

  test(`is refused at ${limit + 1} code points`, () => {
    expect(() => validateField(name, `${textAtLimit}𠮷`)).toThrow(`${limit} characters`);
  });
});
