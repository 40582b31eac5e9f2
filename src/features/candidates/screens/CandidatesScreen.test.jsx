import { screen } from '@testing-library/react-native';

import { ROUTES } from '../../../routes/names';
import {
  buildPublicProfile,
  fakeApi,
  fakeNetwork,
  getCurrentRoute,
  pressButton,
  quitApp,
  renderScreen,
} from '../../../testing';
import { serveProfiles } from '../../likes/testing';
import { useSearchStore } from '../store';
import { buildCandidates, findTopCard, renderCandidates, waitForIdleQueries } from '../testing';
import { CandidatesScreen } from './CandidatesScreen';

describe('a card', () => {
  const overlappingDays = [
    { day: '2027-01-16', slot: 'full' },
    { day: '2027-01-17', slot: 'am' },
    { day: '2027-01-23', slot: 'pm' },
  ];

  test('names the first shared day and counts the others', async () => {
    serveProfiles([buildPublicProfile({ overlappingDays })]);

    await renderCandidates();

    expect(await screen.findByText('Both free Sat, Jan 16 +2')).toBeOnTheScreen();
  });

  test('names the selected day instead of an earlier shared day', async () => {
    serveProfiles([buildPublicProfile({ overlappingDays })]);
    useSearchStore.setState({ selectedDay: '2027-01-23' });

    await renderCandidates();

    expect(await screen.findByText('Both free Sat, Jan 23 +2')).toBeOnTheScreen();
  });

  test.each([
    { prefecture: '13', skillLevel: 'intermediate', reason: 'Same prefecture · Same level' },
    { prefecture: '27', skillLevel: 'advanced', reason: 'Similar level' },
  ])('gives the reason "$reason"', async ({ reason, ...fields }) => {
    serveProfiles([buildPublicProfile(fields)]);

    await renderCandidates();

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  test('labels an unverified member', async () => {
    serveProfiles([buildPublicProfile({ isVerified: false })]);

    await renderCandidates();

    expect(await screen.findByText('Not verified')).toBeOnTheScreen();
  });

  test('opens Profile Detail when pressed', async () => {
    const profile = buildPublicProfile();
    serveProfiles([profile]);
    const { user } = await renderCandidates();

    await user.press(await findTopCard(profile));

    expect(getCurrentRoute()).toEqual({
      name: ROUTES.PROFILE_DETAIL,
      params: { userId: profile.userId },
    });
  });
});

test('preloads the photo of the first card that is not rendered', async () => {
  const candidates = buildCandidates(3);
  serveProfiles(candidates);

  const { platform } = await renderCandidates();
  await findTopCard(candidates[0]);

  expect(platform.imageCache.preloadImages).toHaveBeenCalledWith([
    `http://localhost${candidates[2].photos[0].url}`,
  ]);
});

test('shows the empty state without candidates', async () => {
  serveProfiles([]);

  await renderCandidates();

  expect(await screen.findByText('No one matches yet — widen your filters.')).toBeOnTheScreen();
});

test('leads a member without marked days to Calendar', async () => {
  serveProfiles([]);
  fakeApi.on('GET /me/availability', { items: [] });
  const { user } = await renderCandidates();

  await pressButton(user, 'Add the days you can play');

  expect(getCurrentRoute().name).toBe(ROUTES.CALENDAR);
});

test('explains the like limit when no like is left', async () => {
  serveProfiles(buildCandidates(1));
  fakeApi.on('GET /likes/summary', { receivedCount: 0, remainingLikeCount: 0 });

  await renderCandidates();

  expect(await screen.findByText(/all your likes for today/)).toBeOnTheScreen();
});

test('loads the deck with Retry after an error', async () => {
  const profile = buildPublicProfile();
  fakeApi.failOn('GET /candidates', 503, 'database_unavailable');
  const { user } = await renderCandidates();
  serveProfiles([profile]);

  await pressButton(user, 'Retry');

  expect(await findTopCard(profile)).toBeOnTheScreen();
});

test('resumes at the next undecided card after an offline cold start', async () => {
  const [first, second] = buildCandidates(2);
  serveProfiles([first, second]);
  const { user, platform, currentUser } = await renderCandidates();
  await pressButton(user, 'Like');
  await findTopCard(second);
  await waitForIdleQueries();
  await quitApp(platform);
  await fakeNetwork.setOnline(false);

  await renderScreen(CandidatesScreen, { platform, currentUser });

  expect(await findTopCard(second)).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
