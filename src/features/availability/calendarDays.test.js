import { addToDay } from '../../utils/days';
import { buildMonthWeeks, isPublicHoliday } from './calendarDays';

test('the holidays of 2027 are those that the Cabinet Office lists', () => {
  const days = Array.from({ length: 365 }, (_, index) => addToDay('2027-01-01', index, 'day'));

  expect(days.filter(isPublicHoliday)).toEqual([
    '2027-01-01',
    '2027-01-11',
    '2027-02-11',
    '2027-02-23',
    '2027-03-21',
    '2027-03-22',
    '2027-04-29',
    '2027-05-03',
    '2027-05-04',
    '2027-05-05',
    '2027-07-19',
    '2027-08-11',
    '2027-09-20',
    '2027-09-23',
    '2027-10-11',
    '2027-11-03',
    '2027-11-23',
  ]);
});

test('a weekday between two holidays is a holiday', () => {
  expect(isPublicHoliday('2026-09-22')).toBe(true);
});

test.each([
  { day: '2027-01-31', firstDay: '2026-12-27', lastDay: '2027-02-06' },
  { day: '2026-02-01', firstDay: '2026-02-01', lastDay: '2026-02-28' },
  { day: '2032-02-10', firstDay: '2032-02-01', lastDay: '2032-03-06' },
])(
  'the weeks of the month of $day run from $firstDay to $lastDay',
  ({ day, firstDay, lastDay }) => {
    const weeks = buildMonthWeeks(day);

    expect([weeks[0][0], weeks.at(-1)[6]]).toEqual([firstDay, lastDay]);
  },
);
