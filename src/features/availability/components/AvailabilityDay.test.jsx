import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { fakeApi, fakeNetwork, fakeSocket, quitApp } from '../../../testing';
import { getDayCell, renderCalendar, serveAvailability } from '../testing';

const SAVE_ROUTE = 'PUT /me/availability/:day';
const CLEAR_ROUTE = 'DELETE /me/availability/:day';

function waitForEdits() {
  return waitFor(() => expect(queryClient.isMutating()).toBe(0));
}

test('marks a full day by default', async () => {
  const server = serveAvailability();
  const { user } = await renderCalendar();

  await user.press(getDayCell('January 16'));

  await waitForEdits();
  expect(server.slotsByDay).toEqual({ '2027-01-16': 'full' });
  expect(getDayCell('January 16')).toHaveAccessibleName(/Full day$/);
});

test('replaces the slot of a day with the selected one', async () => {
  const server = serveAvailability({ '2027-01-16': 'full' });
  const { user } = await renderCalendar();

  await user.press(screen.getByRole('radio', { name: 'Morning' }));
  await user.press(getDayCell('January 16'));

  await waitForEdits();
  expect(server.slotsByDay).toEqual({ '2027-01-16': 'am' });
});

test('unmarks a day that has the selected slot', async () => {
  const server = serveAvailability({ '2027-01-16': 'full' });
  const { user } = await renderCalendar();

  await user.press(getDayCell('January 16'));

  await waitForEdits();
  expect(server.slotsByDay).toEqual({});
  expect(getDayCell('January 16')).not.toBeChecked();
});

test('shows an edit before the server answers', async () => {
  serveAvailability();
  fakeApi.hold(SAVE_ROUTE);
  const { user } = await renderCalendar();

  await user.press(getDayCell('January 16'));

  await waitFor(() => expect(getDayCell('January 16')).toBeChecked());
});

test('keeps a pending edit through a refetch', async () => {
  const server = serveAvailability();
  fakeApi.hold(SAVE_ROUTE);
  const { user } = await renderCalendar();
  await user.press(getDayCell('January 16'));
  server.slotsByDay['2027-01-23'] = 'pm';

  await fakeSocket.disconnect();

  await waitFor(() => expect(getDayCell('January 23')).toBeChecked());
  expect(getDayCell('January 16')).toBeChecked();
});

test('two taps within one render leave the day unmarked', async () => {
  const server = serveAvailability();
  await renderCalendar();
  const dayCell = getDayCell('January 16');

  await act(async () => {
    fireEvent.press(dayCell);
    fireEvent.press(dayCell);
  });

  await waitForEdits();
  expect(server.slotsByDay).toEqual({});
  expect(fakeApi.getRequests(CLEAR_ROUTE)).toHaveLength(1);
});

test('sends the second edit of a day only after the answer to the first', async () => {
  serveAvailability();
  const sendResponse = fakeApi.hold(SAVE_ROUTE);
  const { user } = await renderCalendar();
  await user.press(getDayCell('January 16'));
  await user.press(getDayCell('January 16'));
  expect(fakeApi.getRequests(CLEAR_ROUTE)).toHaveLength(0);

  await sendResponse();

  await waitForEdits();
  expect(fakeApi.getRequests(CLEAR_ROUTE)).toHaveLength(1);
});

test('a refused edit shows a toast with its day and cause', async () => {
  serveAvailability();
  fakeApi.failOn(SAVE_ROUTE, 422, 'day_in_past');
  const { user } = await renderCalendar();

  await user.press(getDayCell('January 9'));

  expect(await screen.findByText('Sat, Jan 9 wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByText('That day has already passed.')).toBeOnTheScreen();
});

test('a failed edit reverts without affecting a pending one', async () => {
  serveAvailability({ '2027-01-17': 'am' });
  fakeApi.hold(SAVE_ROUTE);
  fakeApi.failOn('PUT /me/availability/2027-01-17', 503, 'database_unavailable');
  const { user } = await renderCalendar();

  await user.press(getDayCell('January 16'));
  await user.press(getDayCell('January 17'));

  await screen.findByText('Sun, Jan 17 wasn’t saved');
  await waitFor(() => expect(getDayCell('January 17')).toHaveAccessibleName(/Morning$/));
  expect(getDayCell('January 16')).toBeChecked();
});

test('an offline edit is not replayed on reconnection', async () => {
  serveAvailability();
  const { user } = await renderCalendar();
  await fakeNetwork.setOnline(false);
  await user.press(getDayCell('January 16'));
  await screen.findByText('Sat, Jan 16 wasn’t saved');

  await fakeNetwork.setOnline(true);
  await fakeSocket.waitForConnection();

  await waitFor(() => expect(getDayCell('January 16')).not.toBeChecked());
  expect(fakeApi.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('an offline restart shows the saved days without an unanswered edit', async () => {
  serveAvailability({ '2027-01-17': 'am' });
  fakeApi.hold(SAVE_ROUTE);
  const { user, platform, currentUser } = await renderCalendar();
  await user.press(getDayCell('January 16'));

  await quitApp(platform);
  await fakeNetwork.setOnline(false);
  await renderCalendar({ platform, currentUser });

  expect(getDayCell('January 17')).toBeChecked();
  expect(getDayCell('January 16')).not.toBeChecked();
});

test('a saved edit invalidates the shared days of matches', async () => {
  serveAvailability();
  const { user } = await renderCalendar();
  await fakeSocket.waitForConnection();
  queryClient.setQueryData(queryKeys.matches, []);

  await user.press(getDayCell('January 16'));

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKeys.matches).isInvalidated).toBe(true),
  );
});
