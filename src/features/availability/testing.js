import { screen } from '@testing-library/react-native';

import { buildPage, fakeApi, renderScreen } from '../../testing';
import { useRoundEvents } from '../rounds/events';
import { CalendarScreen } from './screens/CalendarScreen';

// Saturday 9 January in Japan, while it is still Friday in UTC and in the tests' time zone.
const START_TIME = Date.parse('2027-01-09T00:30:00+09:00');

let clockSpy;

beforeEach(() => {
  const getSystemTime = Date.now;
  const offset = START_TIME - getSystemTime();
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + offset);
});

afterEach(() => clockSpy.mockRestore());

/** Answers the availability routes as the server does, starting from `slotsByDay`. */
export function serveAvailability(slotsByDay = {}) {
  fakeApi.on('GET /me/availability', () => ({
    items: Object.entries(slotsByDay).map(([day, slot]) => ({ day, slot })),
  }));
  fakeApi.on('PUT /me/availability/:day', ({ params: { day }, body: { slot } }) => {
    slotsByDay[day] = slot;
    return { day, slot };
  });
  fakeApi.on('DELETE /me/availability/:day', ({ params }) => {
    delete slotsByDay[params.day];
  });
  fakeApi.on('GET /rounds', buildPage());
  return { slotsByDay };
}

export async function renderCalendar(options) {
  const result = await renderScreen(CalendarScreen, { useEvents: useRoundEvents, ...options });
  await screen.findByText('January 2027');
  return result;
}

/** `monthDay` is a date such as "January 16". */
export function getDayCell(monthDay) {
  return screen.getByLabelText(new RegExp(`${monthDay}, 2027`));
}
