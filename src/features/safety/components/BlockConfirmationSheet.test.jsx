import { screen } from '@testing-library/react-native';

import { fetchLikePage } from '../../../api/likes';
import { queryClient, saveQueryCache } from '../../../api/queryClient';
import { matchKeys, queryKeys, roundKeys } from '../../../api/queryKeys';
import { appStorage } from '../../../store/storage';
import { buildPage, fakeApi, fakeNetwork, pressButton } from '../../../testing';
import { buildMatch, buildMessage } from '../../chat/testing';
import { buildRound } from '../../rounds/testing';
import { renderSafetySheet } from '../testing';
import { BlockConfirmationSheet } from './BlockConfirmationSheet';

const blockedMatch = buildMatch();
const otherMatch = buildMatch({ profile: { nickname: 'Daichi' } });
const matches = [blockedMatch, otherMatch];
const profiles = matches.map(({ partner }) => partner.profile);

function buildPages(items) {
  return { pages: [buildPage(items)], pageParams: [null] };
}

function renderSheet() {
  return renderSafetySheet(BlockConfirmationSheet, { userId: blockedMatch.partner.userId });
}

async function storeQuery(platform, queryKey, data) {
  queryClient.setQueryData(queryKey, data);
  await saveQueryCache(platform.config.version);
}

async function confirmBlock(user) {
  await pressButton(user, 'Block');
  await screen.findByText('Kenta is blocked');
}

test.each([
  [queryKeys.candidates, buildPages(profiles)],
  [queryKeys.likes, buildPages(profiles)],
  [matchKeys.lists, buildPages(matches)],
  [queryKeys.posts, buildPages(profiles.map((author) => ({ author })))],
  [roundKeys.upcoming, matches.map(({ partner }) => buildRound({ partner }))],
])('removes only the blocked member from the stored list %j', async (queryKey, data) => {
  const { user, platform } = await renderSheet();
  await storeQuery(platform, queryKey, data);

  await confirmBlock(user);

  const storedCache = await appStorage.getItem('queryCache');
  expect(storedCache).not.toContain('Kenta');
  expect(storedCache).toContain('Daichi');
});

test('removes the stored conversation with the blocked member', async () => {
  const { user, platform } = await renderSheet();
  await storeQuery(platform, [...matchKeys.details, blockedMatch.id], blockedMatch);
  await storeQuery(
    platform,
    [...queryKeys.messages, blockedMatch.id],
    buildPages([buildMessage(blockedMatch)]),
  );

  await confirmBlock(user);

  expect(await appStorage.getItem('queryCache')).not.toContain(blockedMatch.id);
});

test('ignores the response of a list request that started before the block', async () => {
  const { user, platform } = await renderSheet();
  await storeQuery(platform, queryKeys.likes, buildPages(profiles));
  const sendResponse = fakeApi.hold('GET /likes');
  const refetch = queryClient.prefetchInfiniteQuery({
    queryKey: queryKeys.likes,
    queryFn: () => fetchLikePage('received', {}),
    staleTime: 0,
  });

  await confirmBlock(user);
  await sendResponse(buildPage(profiles));
  await refetch;

  expect(fakeApi.getRequests('GET /likes')).toHaveLength(1);
  expect(queryClient.getQueryData(queryKeys.likes)).toEqual(
    buildPages([otherMatch.partner.profile]),
  );
});

test('stays open with an error when the block fails offline', async () => {
  const { user, onBlocked } = await renderSheet();
  await fakeNetwork.setOnline(false);

  await pressButton(user, 'Block');

  expect(await screen.findByText(/^Can’t connect/)).toBeOnTheScreen();
  expect(screen.getByText('Block Kenta?')).toBeOnTheScreen();
  expect(onBlocked).not.toHaveBeenCalled();
});
