import { screen } from '@testing-library/react-native';

import { enterText, fakeApi, fakeNetwork, pressButton } from '../../../testing';
import { renderSafetySheet } from '../testing';
import { ReportSheet } from './ReportSheet';

const NOTE_LABEL = 'Note (optional)';

async function sendReport(user, reasonLabel = 'Other') {
  await pressButton(user, reasonLabel);
  await screen.findByText('Report sent');
}

test.each([
  ['Fake', 'fake'],
  ['Business or solicitation', 'solicitation'],
  ['Harassment', 'harassment'],
  ['Inappropriate content', 'inappropriate'],
  ['Other', 'other'],
])('one press on "%s" sends the reason %s', async (reasonLabel, reason) => {
  const { user, target } = await renderSafetySheet(ReportSheet);

  await sendReport(user, reasonLabel);

  expect(fakeApi.getBodies('POST /reports')).toEqual([
    { targetUserId: target.userId, reason, note: null },
  ]);
});

test.each([{ postId: 'post-1' }, { matchId: 'match-1' }])(
  'sends %o with the report',
  async (source) => {
    const { user } = await renderSafetySheet(ReportSheet, source);

    await sendReport(user);

    expect(fakeApi.getBodies('POST /reports')).toMatchObject([source]);
  },
);

test.each([
  [{}, /copy of this profile/],
  [{ postId: 'post-1' }, /copy of this post/],
  [{ matchId: 'match-1' }, /copy of the last 50 messages/],
])('names the stored evidence of a target with %o', async (source, expectedText) => {
  await renderSafetySheet(ReportSheet, source);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sends a note of 300 code points without its surrounding whitespace', async () => {
  const { user } = await renderSafetySheet(ReportSheet);
  await enterText(NOTE_LABEL, ` ${'𠮷'.repeat(300)}\n`);

  await sendReport(user);

  expect(fakeApi.getBodies('POST /reports')).toMatchObject([{ note: '𠮷'.repeat(300) }]);
});

test('refuses a note of 301 code points', async () => {
  const { user } = await renderSafetySheet(ReportSheet);
  await enterText(NOTE_LABEL, '𠮷'.repeat(301));

  await pressButton(user, 'Other');

  expect(await screen.findByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  expect(fakeApi.getBodies('POST /reports')).toEqual([]);
});

test('ignores a second reason during the request', async () => {
  const { user } = await renderSafetySheet(ReportSheet);
  const sendResponse = fakeApi.hold('POST /reports');

  await pressButton(user, 'Fake');
  await pressButton(user, 'Other');
  await sendResponse({});

  await screen.findByText('Report sent');
  expect(fakeApi.getBodies('POST /reports')).toMatchObject([{ reason: 'fake' }]);
});

test('keeps the note when the report fails offline', async () => {
  const { user } = await renderSafetySheet(ReportSheet);
  await enterText(NOTE_LABEL, 'He asked for money.');
  await fakeNetwork.setOnline(false);

  await pressButton(user, 'Other');

  expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('He asked for money.');
});

test('asks before discarding a note', async () => {
  const { user } = await renderSafetySheet(ReportSheet);
  await enterText(NOTE_LABEL, 'He asked for money.');

  await pressButton(user, 'Dismiss sheet');
  await pressButton(user, 'Keep editing');

  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue('He asked for money.');
});

test('explains the 24-hour limit and still offers Block', async () => {
  const { user } = await renderSafetySheet(ReportSheet);
  fakeApi.failOn('POST /reports', 409, 'already_reported');

  await pressButton(user, 'Fake');

  expect(await screen.findByText(/once every 24 hours/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

test('blocks the reported member from the confirmation', async () => {
  const { user, target, onBlocked } = await renderSafetySheet(ReportSheet);
  await sendReport(user);

  await pressButton(user, 'Block');

  expect(await screen.findByText('Kenta is blocked')).toBeOnTheScreen();
  expect(fakeApi.getRequests(`PUT /blocks/${target.userId}`)).toHaveLength(1);
  expect(onBlocked).toHaveBeenCalledTimes(1);
});
