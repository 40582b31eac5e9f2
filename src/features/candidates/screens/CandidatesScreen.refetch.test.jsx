import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, fakeSocket, pressButton, quitApp } from '../../../testing';
import { serveProfiles } from '../../likes/testing';
import { buildCandidates, findTopCard, renderCandidates, waitForIdleQueries } from '../testing';

// More than the 20 candidates of one response.
const candidates = buildCandidates(23);
const [first, second, third] = candidates;

function startBackgroundRefetch() {
  return fakeSocket.emit('account:updated', {});
}

async function skipCards(user, profiles) {
  for (const profile of profiles) {
    await findTopCard(profile);
    await user.press(screen.getByLabelText('Skip'));
  }
}

test('shows every candidate once, in rank order, across refills', async () => {
  serveProfiles(candidates);
  const { user } = await renderCandidates();

  await skipCards(user, candidates);
  await screen.findByText(/^No one matches yet/);
  await waitForIdleQueries();

  expect(fakeApi.getRequests('PUT /skips/:userId').map(({ path }) => path)).toEqual(
    candidates.map(({ userId }) => `/skips/${userId}`),
  );
});

test('requests a refill while ten cards remain', async () => {
  serveProfiles(candidates);
  const { user } = await renderCandidates();
  const initialRequestCount = fakeApi.getRequests('GET /candidates').length;

  await skipCards(user, candidates.slice(0, 10));
  await findTopCard(candidates[10]);

  await waitFor(() =>
    expect(fakeApi.getRequests('GET /candidates')).toHaveLength(initialRequestCount + 1),
  );
});

test('shows a member who joined after the last response, once the deck is exhausted', async () => {
  serveProfiles([first]);
  const { user } = await renderCandidates();
  serveProfiles([first, second]);

  await skipCards(user, [first]);

  expect(await findTopCard(second)).toBeOnTheScreen();
});

test('keeps the top card, with its new data, when a refetch changes the order', async () => {
  const renamedFirst = { ...first, nickname: 'Renamed' };
  serveProfiles([first, second, third]);
  await renderCandidates();
  serveProfiles([third, second, renamedFirst]);

  await startBackgroundRefetch();

  expect(await findTopCard(renamedFirst)).toBeOnTheScreen();
});

test('keeps the top card when a full response no longer reaches its rank', async () => {
  serveProfiles(candidates);
  await renderCandidates();
  serveProfiles([{ ...second, nickname: 'Renamed' }, ...candidates.slice(2), first]);

  await startBackgroundRefetch();
  await screen.findByText('Renamed, 29', { includeHiddenElements: true });

  expect(await findTopCard(first)).toBeOnTheScreen();
});

test('drops the top card when its member is no longer a candidate', async () => {
  serveProfiles(candidates);
  await renderCandidates();
  serveProfiles(candidates.slice(1));

  await startBackgroundRefetch();

  expect(await findTopCard(second)).toBeOnTheScreen();
});

test('drops a card of the previous launch that is no longer ranked', async () => {
  serveProfiles(candidates);
  const { platform, currentUser } = await renderCandidates();
  await quitApp(platform);
  serveProfiles(candidates.slice(1));

  await renderCandidates({ platform, currentUser });

  expect(await findTopCard(second)).toBeOnTheScreen();
});

test('does not repeat a liked card that an earlier refetch still contains', async () => {
  const renamedSecond = { ...second, nickname: 'Renamed' };
  serveProfiles([first, second]);
  const { user } = await renderCandidates();
  const answerRefetch = fakeApi.hold('GET /candidates');
  await startBackgroundRefetch();
  await pressButton(user, 'Like');
  await findTopCard(second);

  await answerRefetch({ items: [first, renamedSecond] });
  await waitForIdleQueries();

  expect(await findTopCard(renamedSecond)).toBeOnTheScreen();
});
