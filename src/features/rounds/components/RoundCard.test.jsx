import { screen } from '@testing-library/react-native';

import {
  buildHttpError,
  fakeApi,
  fakeNetwork,
  fakeSocket,
  pressButton,
  renderScreen,
} from '../../../testing';
import { buildMatch, currentUser } from '../../chat/testing';
import { useRoundEvents } from '../events';
import { buildRound } from '../testing';
import { RoundCard } from './RoundCard';
import { RoundSheetProvider } from './RoundSheetProvider';

const ROUND_ROUTE = 'GET /rounds/:roundId';
const ACCEPT_ROUTE = 'POST /rounds/:roundId/accept';

const match = buildMatch();
const receivedRound = buildRound({ proposerId: match.partner.userId, inviteeId: currentUser.id });
const sentRound = buildRound({ proposerId: currentUser.id, inviteeId: match.partner.userId });

/** Answers the routes of `round` as the server does, and returns `round`. */
function serveRound(round) {
  fakeApi.on(ROUND_ROUTE, round);
  fakeApi.on(ACCEPT_ROUTE, () => serveRound({ ...round, state: 'accepted' }));
  fakeApi.on('POST /rounds/:roundId/decline', () => serveRound({ ...round, state: 'declined' }));
  fakeApi.on('POST /rounds/:roundId/cancel', () => serveRound({ ...round, state: 'canceled' }));
  return round;
}

function renderCard(round, { sendRestrictions = [] } = {}) {
  const CardScreen = () => (
    <RoundSheetProvider match={match}>
      <RoundCard roundId={round.id} match={{ ...match, sendRestrictions }} />
    </RoundSheetProvider>
  );
  return renderScreen(CardScreen, { currentUser, useEvents: useRoundEvents });
}

test.each([
  [{}, 'Jan 16 · Tee off 8:24'],
  [{ type: 'range', teeTime: '19:00' }, 'Jan 16 · Starts 19:00'],
  [{ type: 'nine_holes' }, '9 holes'],
  [{ meetingPoint: null }, 'Meet at the clubhouse'],
  [{ meetingPoint: '<b>Gate</b> & {{nickname}}' }, 'Meet at <b>Gate</b> & {{nickname}}'],
  [{ costSplit: 'proposer_pays' }, 'Kenta pays for both'],
])('describes an invitation with %j as "%s"', async (fields, expectedText) => {
  await renderCard(serveRound({ ...receivedRound, ...fields }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('tells the proposer that they offered to pay', async () => {
  await renderCard(serveRound({ ...sentRound, costSplit: 'proposer_pays' }));

  expect(await screen.findByText('You pay for both')).toBeOnTheScreen();
});

test.each([
  [{ state: 'declined' }, 'Invitation declined'],
  [{ state: 'canceled' }, 'Canceled'],
  [{ state: 'canceled', isPast: true }, 'Canceled'],
  [{ state: 'proposed', isPast: true }, 'Invitation expired'],
  [{ state: 'accepted', isPast: true }, 'Past round'],
])('shows a round with %j as "%s", without actions', async (fields, expectedStatus) => {
  await renderCard(serveRound({ ...receivedRound, ...fields }));

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

test('loads the round on Retry after an error', async () => {
  fakeApi.failOn(ROUND_ROUTE, 503, 'database_unavailable');
  const { user } = await renderCard(receivedRound);
  await screen.findByText('Retry');
  serveRound(receivedRound);

  await pressButton(user, 'Retry');

  expect(await screen.findByText('Hiyori Hills Golf Club')).toBeOnTheScreen();
});

test('confirms the round on Accept', async () => {
  const { user } = await renderCard(serveRound(receivedRound));

  await pressButton(user, 'Accept');

  expect(await screen.findByText('Round confirmed')).toBeOnTheScreen();
});

test('does not offer Accept to the proposer', async () => {
  await renderCard(serveRound(sentRound));

  expect(await screen.findByText('Waiting for Kenta to answer')).toBeOnTheScreen();
  expect(screen.queryByText('Accept')).not.toBeOnTheScreen();
});

test('the proposer cancels the invitation after a confirmation', async () => {
  const { user } = await renderCard(serveRound(sentRound));

  await pressButton(user, 'Cancel invitation');
  await screen.findByText('Cancel this invitation?');
  await pressButton(user, 'Cancel invitation');

  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
  expect(screen.getByText('Invitation canceled')).toBeOnTheScreen();
});

test('closes the cancellation sheet when the partner accepts', async () => {
  const { user } = await renderCard(serveRound(sentRound));
  await pressButton(user, 'Cancel invitation');
  await screen.findByText('Cancel this invitation?');

  await fakeSocket.emit('round:updated', serveRound({ ...sentRound, state: 'accepted' }));

  expect(await screen.findByRole('button', { name: 'Share or cancel' })).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this round?')).not.toBeOnTheScreen();
});

test('shows the stored state when events arrive out of order', async () => {
  await renderCard(serveRound(sentRound));
  await screen.findByText('Waiting for Kenta to answer');

  await fakeSocket.emit('round:updated', serveRound({ ...sentRound, state: 'canceled' }));
  await fakeSocket.emit('round:updated', { ...sentRound, state: 'accepted' });

  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
});

test('shows the cancellation that preceded an Accept', async () => {
  const { user } = await renderCard(serveRound(receivedRound));
  fakeApi.on(ACCEPT_ROUTE, () => {
    serveRound({ ...receivedRound, state: 'canceled' });
    throw buildHttpError(409, 'round_not_open');
  });

  await pressButton(user, 'Accept');

  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
});

test.each([
  [403, 'own_round_proposal', 'You can’t answer your own invitation.'],
  [403, 'premium_required', 'You need Premium to send or accept an invitation.'],
  [409, 'round_not_open', 'This invitation was already answered or canceled.'],
  [409, 'round_in_past', 'The tee time has passed, so this round can’t be changed.'],
])('explains an Accept that is refused with %i %s', async (status, code, expectedMessage) => {
  const { user } = await renderCard(serveRound(receivedRound));
  fakeApi.failOn(ACCEPT_ROUTE, status, code);

  await pressButton(user, 'Accept');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an offline Accept fails with a toast and is not replayed', async () => {
  const { user } = await renderCard(serveRound(receivedRound));
  await screen.findByText('Accept');
  await fakeNetwork.setOnline(false);

  await pressButton(user, 'Accept');
  await screen.findByText(/^Can’t connect/);
  await fakeNetwork.setOnline(true);
  await fakeSocket.waitForConnection();

  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  expect(fakeApi.getRequests(ACCEPT_ROUTE)).toEqual([]);
});

test('tells an unverified member why the details are hidden', async () => {
  const hiddenFields = { day: null, teeTime: null, course: null, type: null, costSplit: null };

  await renderCard(serveRound({ ...receivedRound, ...hiddenFields }), {
    sendRestrictions: ['unverified'],
  });

  expect(await screen.findByText(/once your ID is verified/)).toBeOnTheScreen();
});

describe('one second before the tee time', () => {
  const now = Date.parse('2027-01-16T08:23:59+09:00');
  let clockSpy;

  beforeEach(() => {
    clockSpy = jest.spyOn(Date, 'now').mockReturnValue(now);
  });

  afterEach(() => clockSpy.mockRestore());

  test('the invitation expires without a socket event', async () => {
    await renderCard(serveRound(receivedRound));
    await fakeSocket.waitForConnection();
    await screen.findByText('Accept');

    serveRound({ ...receivedRound, isPast: true });

    expect(await screen.findByText('Invitation expired')).toBeOnTheScreen();
  });
});

describe('with another round on the same day', () => {
  async function renderSameDayQuestion() {
    const { user } = await renderCard(serveRound(receivedRound));
    fakeApi.on(ACCEPT_ROUTE, ({ body }) => {
      if (!body.confirmSameDay) {
        throw buildHttpError(409, 'round_on_same_day');
      }
      return serveRound({ ...receivedRound, state: 'accepted' });
    });
    await pressButton(user, 'Accept');
    return user;
  }

  test('accepts after a confirmation', async () => {
    const user = await renderSameDayQuestion();

    await pressButton(user, 'Accept anyway');

    expect(await screen.findByText('Round confirmed')).toBeOnTheScreen();
  });

  test('leaves the invitation open without a confirmation', async () => {
    const user = await renderSameDayQuestion();

    await pressButton(user, 'Not now');

    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
    expect(fakeApi.getRequests(ACCEPT_ROUTE)).toHaveLength(1);
  });
});

describe('a man without premium', () => {
  const options = { sendRestrictions: ['premium_required'] };

  test('is told why he cannot accept', async () => {
    await renderCard(serveRound(receivedRound), options);

    expect(await screen.findByText(/^You need Premium to accept/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  test('can decline', async () => {
    const { user } = await renderCard(serveRound(receivedRound), options);

    await pressButton(user, 'Decline');
    await pressButton(user, 'Decline invitation');

    expect(await screen.findByText('Invitation declined')).toBeOnTheScreen();
  });

  test('can cancel an accepted round', async () => {
    const { user } = await renderCard(serveRound({ ...receivedRound, state: 'accepted' }), options);

    await pressButton(user, 'Share or cancel');
    await pressButton(user, 'Cancel round');
    await screen.findByText('Cancel this round?');
    await pressButton(user, 'Cancel round');

    expect(await screen.findByText('Canceled')).toBeOnTheScreen();
  });
});
