import { screen, waitFor, within } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import {
  buildCurrentUser,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
  pressButton,
} from '../../../testing';
import { useOutboxStore } from '../store';
import {
  buildClosedMatch,
  buildMatch,
  renderConversation,
  serveConversation,
  submitMessage,
} from '../testing';

describe('header', () => {
  test('shows the shared days', async () => {
    const overlappingDays = ['2027-01-16', '2027-01-23'].map((day) => ({ day, slot: 'full' }));

    await renderConversation(serveConversation(buildMatch({ profile: { overlappingDays } })));

    expect(screen.getByText('Both free Sat, Jan 16 +1')).toBeOnTheScreen();
  });

  test("opens the partner's profile", async () => {
    const server = serveConversation();
    const { user } = await renderConversation(server);

    await pressButton(user, 'Kenta’s profile');

    expect(getCurrentRoute()).toEqual({
      name: ROUTES.PROFILE_DETAIL,
      params: { userId: server.match.partner.userId },
    });
  });

  test('reports a closed conversation with one tap and a reason', async () => {
    const match = buildClosedMatch();
    fakeApi.on('POST /reports', {});
    const { user } = await renderConversation(serveConversation(match));

    await pressButton(user, 'Report Kenta');
    await pressButton(user, 'Harassment');

    await screen.findByText('Report sent');
    expect(fakeApi.getRequests('POST /reports')).toMatchObject([
      { body: { targetUserId: match.partner.userId, matchId: match.id } },
    ]);
  });
});

describe('read-only states', () => {
  test.each([
    ['premium_required', 'Premium needed to send'],
    ['unverified', 'Verify your ID to chat'],
    ['partner_unavailable', 'This member is unavailable'],
    ['closed', 'This conversation has ended'],
  ])('%s replaces the composer with "%s"', async (restriction, title) => {
    await renderConversation(serveConversation(buildMatch({ sendRestrictions: [restriction] })));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test.each([
    ['Verify my ID', ROUTES.VERIFICATION],
    ['See plans', ROUTES.PLANS],
  ])('"%s" takes an unverified man without premium to %s', async (label, routeName) => {
    const match = buildMatch({ sendRestrictions: ['unverified', 'premium_required'] });
    const { user } = await renderConversation(serveConversation(match));

    await pressButton(user, label);

    expect(getCurrentRoute()).toEqual({ name: routeName });
  });

  test('a member whose ID is in review is not asked to verify again', async () => {
    const server = serveConversation(buildMatch({ sendRestrictions: ['unverified'] }));
    const currentUser = buildCurrentUser({ profile: { verification: 'pending' } });

    await renderConversation(server, { currentUser });

    expect(screen.getByText('We’re checking your ID')).toBeOnTheScreen();
  });

  test('an open conversation becomes read-only when its match closes', async () => {
    const server = serveConversation();
    await renderConversation(server);
    Object.assign(server.match, { isClosed: true, sendRestrictions: ['closed'] });

    await fakeSocket.emit('match:closed', { matchId: server.match.id });

    expect(await screen.findByText('This conversation has ended')).toBeOnTheScreen();
  });

  test('a block on another device hides the cached conversation', async () => {
    const server = serveConversation();
    await renderConversation(server);
    fakeApi.failOn('GET /matches/:matchId', 404, 'match_not_found');

    await fakeSocket.emit('match:closed', { matchId: server.match.id });

    expect(await screen.findByText('This conversation is no longer available')).toBeOnTheScreen();
  });
});

test('a block discards the unsent messages of the conversation', async () => {
  const { user } = await renderConversation(serveConversation());
  fakeApi.on('PUT /blocks/:userId', null);
  fakeSocket.on('message:send', () => ({ error: 'closed' }));
  await submitMessage(user, 'A');
  await screen.findByText('Not sent: the conversation has ended');
  await pressButton(user, 'More options');
  await pressButton(user, 'Block');

  const sheet = await screen.findByLabelText(/^Block Kenta/);
  await user.press(within(sheet).getByRole('button', { name: 'Block' }));

  await waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));
});
