import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../../api/queryClient';
import { ROUTES } from '../../../routes/names';
import {
  buildPage,
  buildProfileSummary,
  fakeApi,
  fakeNetwork,
  fakeSocket,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderScreen,
} from '../../../testing';
import { useSearchStore } from '../../candidates/store';
import { buildRound } from '../../rounds/testing';
import { getDayCell, renderCalendar, serveAvailability } from '../testing';
import { CalendarScreen } from './CalendarScreen';

const SEARCH_LABEL = 'See who’s free on my days';
const CANCEL_ROUTE = 'POST /rounds/:roundId/cancel';

function buildUpcomingRound(overrides) {
  return buildRound({ state: 'accepted', partner: buildProfileSummary(), ...overrides });
}

async function renderRoundDetails(round = buildUpcomingRound()) {
  serveAvailability();
  fakeApi.on('GET /rounds', buildPage([round]));
  const result = await renderCalendar();
  await pressButton(result.user, 'Saturday, January 16, 2027, Round');
  return { ...result, round };
}

test('loads the calendar on Retry after an error', async () => {
  fakeApi.failOn('GET /me/availability', 503, 'database_unavailable');
  const { user } = await renderScreen(CalendarScreen);
  await screen.findByText('We couldn’t load this');
  serveAvailability();

  await pressButton(user, 'Retry');

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});

test('opens Discover filtered to members who are free on the marked days', async () => {
  serveAvailability({ '2027-02-07': 'full' });
  const { user } = await renderCalendar();

  await pressButton(user, SEARCH_LABEL);

  expect(getCurrentRoute()).toEqual({ name: ROUTES.TABS, params: { screen: ROUTES.CANDIDATES } });
  expect(useSearchStore.getState().filters.requireAvailabilityOverlap).toBe(true);
});

test('disables the search without a marked day in the next 30', async () => {
  serveAvailability({ '2027-02-08': 'full' });

  await renderCalendar();

  expect(screen.getByRole('button', { name: SEARCH_LABEL })).toBeDisabled();
  expect(screen.getByText('First mark a day within the next 30 days.')).toBeOnTheScreen();
});

test('lists the rounds of every page', async () => {
  serveAvailability();
  const firstPage = buildPage([buildUpcomingRound()], { nextCursor: 'next' });
  const lastPage = buildPage([buildUpcomingRound({ day: '2027-02-20' })]);
  fakeApi.on('GET /rounds', ({ query }) => (query.cursor ? lastPage : firstPage));

  await renderCalendar();

  expect(await screen.findByText('Jan 16, 8:24 with Kenta')).toBeOnTheScreen();
  expect(screen.getByText('Feb 20, 8:24 with Kenta')).toBeOnTheScreen();
});

test('keeps the days editable when the rounds fail to load', async () => {
  serveAvailability();
  fakeApi.failOn('GET /rounds', 503, 'database_unavailable');

  await renderCalendar();

  expect(await screen.findByText('We couldn’t load your rounds.')).toBeOnTheScreen();
  expect(getDayCell('January 16')).toBeEnabled();
});

test('shows offline a round that was accepted while Calendar was closed', async () => {
  const round = buildUpcomingRound();
  serveAvailability();
  const { user } = await renderCalendar({ routeName: ROUTES.CALENDAR });
  await pressButton(user, 'Back');
  fakeApi.on('GET /rounds', buildPage([round]));
  await fakeSocket.emit('round:updated', round);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await fakeNetwork.setOnline(false);

  await navigateTo(ROUTES.CALENDAR);

  expect(await screen.findByText('Jan 16, 8:24 with Kenta')).toBeOnTheScreen();
});

describe('round details', () => {
  test('opens the conversation with the partner', async () => {
    const { user, round } = await renderRoundDetails();

    await pressButton(user, 'Open chat');

    expect(getCurrentRoute()).toEqual({
      name: ROUTES.CONVERSATION,
      params: { matchId: round.matchId },
    });
  });

  test('shares the nickname, course and time', async () => {
    const { user, platform } = await renderRoundDetails();

    await pressButton(user, /^Share with a friend/);

    expect(platform.sharing.shareText).toHaveBeenCalledWith(
      'I’m playing golf with Kenta from Teeyori.\nHiyori Hills Golf Club\nSat, Jan 16 · Tee off 8:24',
    );
  });

  test('keeps the round when the cancellation is not confirmed', async () => {
    const { user } = await renderRoundDetails();

    await pressButton(user, 'Cancel round');
    await pressButton(user, 'Keep round');

    expect(screen.getByText('Round confirmed')).toBeOnTheScreen();
    expect(fakeApi.getRequests(CANCEL_ROUTE)).toEqual([]);
  });

  test('shows the restored day after a confirmed cancellation', async () => {
    const { user, round } = await renderRoundDetails();
    fakeApi.on(CANCEL_ROUTE, () => {
      serveAvailability({ '2027-01-16': 'am' });
      return { ...round, state: 'canceled' };
    });

    await pressButton(user, 'Cancel round');
    await screen.findByText('Cancel this round?');
    await pressButton(user, 'Cancel round');

    expect(await screen.findByLabelText('Saturday, January 16, 2027, Morning')).toBeChecked();
  });

  test('keeps the round when a cancellation fails offline', async () => {
    const { user } = await renderRoundDetails();
    await pressButton(user, 'Cancel round');
    await fakeNetwork.setOnline(false);

    await pressButton(user, 'Cancel round');

    expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
    expect(screen.getByText('Cancel this round?')).toBeOnTheScreen();
  });

  test('closes when the partner cancels', async () => {
    const { round } = await renderRoundDetails();
    fakeApi.on('GET /rounds', buildPage());

    await fakeSocket.emit('round:updated', { ...round, state: 'canceled' });

    await waitFor(() => expect(screen.queryByText('Round confirmed')).not.toBeOnTheScreen());
    expect(screen.getByText(/^Nothing planned yet/)).toBeOnTheScreen();
  });

  test('offers no cancellation after the tee time', async () => {
    await renderRoundDetails(buildUpcomingRound({ isPast: true }));

    expect(await screen.findByText('Past round')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel round')).not.toBeOnTheScreen();
  });
});
