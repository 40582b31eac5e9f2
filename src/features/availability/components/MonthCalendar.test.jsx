import { screen } from '@testing-library/react-native';

import { getDayCell, renderCalendar, serveAvailability } from '../testing';

beforeEach(() => {
  serveAvailability();
});

async function openLastMonth(user) {
  for (let monthCount = 0; monthCount < 6; monthCount += 1) {
    await user.press(screen.getByLabelText('Next month'));
  }
}

test('disables the days before today in Japan', async () => {
  await renderCalendar();

  expect(getDayCell('January 8')).toBeDisabled();
  expect(getDayCell('January 9')).toBeEnabled();
});

test('disables the days more than 6 months ahead', async () => {
  const { user } = await renderCalendar();

  await openLastMonth(user);

  expect(getDayCell('July 9')).toBeEnabled();
  expect(getDayCell('July 10')).toBeDisabled();
});

test('has no month before the current one', async () => {
  await renderCalendar();

  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('has no month after the last one with an enabled day', async () => {
  const { user } = await renderCalendar();

  await openLastMonth(user);

  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

test('marks a public holiday', async () => {
  await renderCalendar();

  expect(getDayCell('January 11')).toHaveTextContent(/Holiday/);
});
