import { addToDay, calculateAge, getJapanDay, getJapanInstant } from './days';

test.each([
  ['2027-01-15T14:59:59Z', '2027-01-15'],
  ['2027-01-15T15:00:00Z', '2027-01-16'],
  ['2027-01-15T20:00:00-08:00', '2027-01-16'],
])('the day in Japan at %s is %s', (instant, expected) => {
  expect(getJapanDay(instant)).toBe(expected);
});

test('a morning in Japan is on the previous day in UTC', () => {
  expect(getJapanInstant('2027-01-16', '08:24')).toBe(Date.parse('2027-01-15T23:24:00Z'));
});

test('adding months stops at the end of a shorter month', () => {
  expect(addToDay('2026-08-31', 6, 'month')).toBe('2027-02-28');
});

test.each([
  ['2009-01-16', '2027-01-15', 17],
  ['2009-01-16', '2027-01-16', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
])('the age for the birth date %s on %s is %i', (birthDate, today, expected) => {
  expect(calculateAge(birthDate, today)).toBe(expected);
});
