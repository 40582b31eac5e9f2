import { screen, waitFor } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import {
  buildCurrentUser,
  buildPage,
  fakeApi,
  fakeNetwork,
  fakeSocket,
  getCurrentRoute,
  pressButton,
  quitApp,
  renderScreen,
} from '../../../testing';
import { useChatEvents } from '../events';
import { buildMatch } from '../testing';
import { MatchSheetHost } from './MatchSheetHost';

const ACKNOWLEDGEMENT_ROUTE = 'PUT /matches/:matchId/acknowledgement';

let unacknowledgedMatches;

beforeEach(() => {
  unacknowledgedMatches = [];
  fakeApi.on('GET /matches', () => buildPage(unacknowledgedMatches));
  fakeApi.on(ACKNOWLEDGEMENT_ROUTE, ({ params }) => {
    unacknowledgedMatches = unacknowledgedMatches.filter(({ id }) => id !== params.matchId);
  });
});

function renderHost(options) {
  return renderScreen(MatchSheetHost, { useEvents: useChatEvents, ...options });
}

test('shows a match that formed while the app was closed, with haptic feedback', async () => {
  unacknowledgedMatches = [buildMatch()];

  const { platform } = await renderHost();

  expect(await screen.findByText("It's a match")).toBeOnTheScreen();
  expect(platform.haptics.triggerFeedback).toHaveBeenCalledWith('success');
});

test('shows a match that forms while the app is open', async () => {
  await renderHost();
  await fakeSocket.waitForConnection();
  unacknowledgedMatches = [buildMatch()];

  await fakeSocket.emit('match:new', { matchId: unacknowledgedMatches[0].id });

  expect(await screen.findByText('You and Kenta like each other.')).toBeOnTheScreen();
});

test('names the first shared day', async () => {
  const overlappingDays = [{ day: '2027-01-16', slot: 'full' }];
  unacknowledgedMatches = [buildMatch({ profile: { overlappingDays } })];

  await renderHost();

  expect(await screen.findByText('You’re both free on Sat, Jan 16')).toBeOnTheScreen();
});

test.each([
  ['heart', 'serious_relationship', 'serious_relationship'],
  ['golf flag', 'serious_relationship', 'golf_friend'],
  ['golf flag', 'golf_friend', 'serious_relationship'],
])('shows a %s for the purposes %s and %s', async (symbol, ownPurpose, partnerPurpose) => {
  unacknowledgedMatches = [buildMatch({ profile: { purposes: [partnerPurpose] } })];

  await renderHost({ currentUser: buildCurrentUser({ profile: { purposes: [ownPurpose] } }) });

  expect(await screen.findByLabelText(`Your photos, joined by a ${symbol}`)).toBeOnTheScreen();
});

test('Open chat opens the conversation', async () => {
  const match = buildMatch();
  unacknowledgedMatches = [match];
  const { user } = await renderHost();

  await pressButton(user, 'Open chat');

  expect(getCurrentRoute()).toEqual({ name: ROUTES.CONVERSATION, params: { matchId: match.id } });
});

test('shows several matches one after another', async () => {
  unacknowledgedMatches = [buildMatch({ profile: { nickname: 'Daichi' } }), buildMatch()];
  const { user } = await renderHost();
  await screen.findByText('You and Kenta like each other.');

  await pressButton(user, 'Keep browsing');

  expect(await screen.findByText('You and Daichi like each other.')).toBeOnTheScreen();
});

test('acknowledges a sheet dismissed offline at the next launch, without showing it', async () => {
  unacknowledgedMatches = [buildMatch()];
  const { user, platform, currentUser } = await renderHost();
  await screen.findByText("It's a match");
  await fakeNetwork.setOnline(false);
  await pressButton(user, 'Keep browsing');
  await quitApp(platform);
  await fakeNetwork.setOnline(true);

  await renderHost({ platform, currentUser });

  await waitFor(() => expect(unacknowledgedMatches).toEqual([]));
  expect(screen.queryByText("It's a match")).not.toBeOnTheScreen();
  expect(platform.haptics.triggerFeedback).toHaveBeenCalledTimes(1);
});
