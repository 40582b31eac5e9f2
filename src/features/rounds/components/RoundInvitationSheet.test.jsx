import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import { fakeApi, fakeNetwork, fakeSocket, navigateTo, pressButton } from '../../../testing';
import { buildMatch, renderConversation, serveConversation } from '../../chat/testing';
import { buildRound } from '../testing';

const PROPOSAL_ROUTE = 'POST /matches/:matchId/rounds';
const COURSE = 'Hiyori Hills Golf Club';
const overlappingDays = [
  { day: '2027-01-16', slot: 'full' },
  { day: '2027-01-23', slot: 'pm' },
];

async function renderInvitation() {
  const server = serveConversation(buildMatch({ profile: { overlappingDays } }));
  fakeApi.on(PROPOSAL_ROUTE, ({ body }) => buildRound(body));
  const { user } = await renderConversation(server);
  await pressButton(user, 'Invite to a round');
  await screen.findByText('Send invitation');
  return { user, match: server.match };
}

async function pickValue(user, fieldName, value) {
  await pressButton(user, fieldName);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}

async function fillRequiredFields(user, course = COURSE) {
  await user.press(screen.getByRole('radio', { name: /January 16/ }));
  await pickValue(user, /^Tee time/, '08:24');
  await user.paste(screen.getByLabelText('Course'), course);
}

/** Returns the request body. */
async function sendInvitation(user) {
  await pressButton(user, 'Send invitation');
  await screen.findByText('Invitation sent');
  return fakeApi.getRequests(PROPOSAL_ROUTE)[0].body;
}

function expectFilledFields() {
  expect(screen.getByRole('radio', { name: /January 16/ })).toBeChecked();
  expect(screen.getByLabelText('Tee time, 8:24')).toBeOnTheScreen();
  expect(screen.getByLabelText('Course')).toHaveDisplayValue(COURSE);
}

test('says that the app books nothing', async () => {
  await renderInvitation();

  expect(screen.getByText(/^Teeyori doesn’t book anything/)).toBeOnTheScreen();
});

test('needs only a day, a tee time and a course', async () => {
  const { user } = await renderInvitation();

  await fillRequiredFields(user);

  expect(await sendInvitation(user)).toEqual({
    day: '2027-01-16',
    teeTime: '08:24',
    course: COURSE,
    type: 'eighteen_holes',
    meetingPoint: '',
    costSplit: 'each_pays_own',
  });
});

test('sends a day that is not shared', async () => {
  const { user } = await renderInvitation();
  await fillRequiredFields(user);

  await pickValue(user, /^Day/, '2027-03-06');

  expect(await sendInvitation(user)).toMatchObject({ day: '2027-03-06' });
});

test('sends arrangements other than the defaults', async () => {
  const { user } = await renderInvitation();
  await fillRequiredFields(user);

  await user.paste(screen.getByLabelText('Meeting point (optional)'), 'Chiba Station');
  await user.press(screen.getByRole('radio', { name: 'Simulator' }));
  await user.press(screen.getByRole('radio', { name: 'My treat' }));

  expect(await sendInvitation(user)).toMatchObject({
    meetingPoint: 'Chiba Station',
    type: 'simulator',
    costSplit: 'proposer_pays',
  });
});

test('starts the time picker in the afternoon when only that is shared', async () => {
  const { user } = await renderInvitation();

  await user.press(screen.getByRole('radio', { name: /January 23/ }));
  await pressButton(user, /^Tee time/);

  expect(screen.getByTestId('date-time-picker')).toHaveDisplayValue('13:00');
});

test('shows an error under each missing field', async () => {
  const { user } = await renderInvitation();
  await user.paste(screen.getByLabelText('Course'), '\u3000\u200b');

  await pressButton(user, 'Send invitation');

  expect(await screen.findByText('Choose a day.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a tee time.')).toBeOnTheScreen();
  expect(screen.getByText('Enter where you’ll play.')).toBeOnTheScreen();
});

test('accepts a course of 60 code points after trimming', async () => {
  const { user } = await renderInvitation();

  await fillRequiredFields(user, ` ${'𠮷'.repeat(60)}\u3000`);

  expect(await sendInvitation(user)).toMatchObject({ course: '𠮷'.repeat(60) });
});

test('refuses a course of 61 code points', async () => {
  const { user } = await renderInvitation();
  await fillRequiredFields(user, '𠮷'.repeat(61));

  await pressButton(user, 'Send invitation');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

test('keeps the values when the tee time has passed', async () => {
  const { user } = await renderInvitation();
  fakeApi.failOn(PROPOSAL_ROUTE, 422, 'tee_time_in_past', { teeTime: 'tee_time_in_past' });
  await fillRequiredFields(user);

  await pressButton(user, 'Send invitation');

  expect(await screen.findByText('That tee time has already passed.')).toBeOnTheScreen();
  expectFilledFields();
});

test('clears the error of a past tee time when the day changes', async () => {
  const { user } = await renderInvitation();
  fakeApi.failOn(PROPOSAL_ROUTE, 422, 'tee_time_in_past', { teeTime: 'tee_time_in_past' });
  await fillRequiredFields(user);
  await pressButton(user, 'Send invitation');
  await screen.findByText('That tee time has already passed.');

  await user.press(screen.getByRole('radio', { name: /January 23/ }));

  await waitFor(() => expect(screen.queryAllByRole('alert')).toEqual([]));
});

test('keeps the values when the match has an open proposal', async () => {
  const { user } = await renderInvitation();
  fakeApi.failOn(PROPOSAL_ROUTE, 409, 'round_already_proposed');
  await fillRequiredFields(user);

  await pressButton(user, 'Send invitation');

  expect(await screen.findByText(/^You two already have an open invitation/)).toBeOnTheScreen();
  expectFilledFields();
});

test('reopens without the previous refusal', async () => {
  const { user } = await renderInvitation();
  fakeApi.failOn(PROPOSAL_ROUTE, 409, 'round_already_proposed');
  await fillRequiredFields(user);
  await pressButton(user, 'Send invitation');
  await screen.findByRole('alert');

  await pressButton(user, 'Dismiss sheet');
  await pressButton(user, 'Invite to a round');

  await screen.findByText('Send invitation');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('an offline invitation fails with a toast and is not replayed', async () => {
  const { user } = await renderInvitation();
  await fillRequiredFields(user);
  await fakeNetwork.setOnline(false);

  await pressButton(user, 'Send invitation');
  await screen.findByText(/^Can’t connect/);
  await fakeNetwork.setOnline(true);
  await fakeSocket.waitForConnection();

  expectFilledFields();
  expect(fakeApi.getRequests(PROPOSAL_ROUTE)).toEqual([]);
});

async function failInvitationOffline() {
  const { user } = await renderInvitation();
  await fillRequiredFields(user);
  await fakeNetwork.setOnline(false);
  await pressButton(user, 'Send invitation');
  await screen.findByRole('button', { name: 'Retry' });
  return { user };
}

test('Retry sends an invitation that failed offline', async () => {
  const { user } = await failInvitationOffline();
  await fakeNetwork.setOnline(true);

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
});

test('closing the sheet hides Retry', async () => {
  const { user } = await failInvitationOffline();

  await pressButton(user, 'Dismiss sheet');

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('restores the draft after a visit to another conversation', async () => {
  const { user, match } = await renderInvitation();
  await fillRequiredFields(user);
  await pressButton(user, 'Dismiss sheet');

  await navigateTo(ROUTES.CONVERSATION, { matchId: serveConversation().match.id });
  await navigateTo(ROUTES.CONVERSATION, { matchId: match.id });
  await pressButton(user, 'Invite to a round');

  await screen.findByText('Send invitation');
  expectFilledFields();
});

test('opens empty after a sent invitation', async () => {
  const { user } = await renderInvitation();
  await fillRequiredFields(user);
  await sendInvitation(user);

  await pressButton(user, 'Invite to a round');

  expect(await screen.findByLabelText('Course')).toHaveDisplayValue('');
});
