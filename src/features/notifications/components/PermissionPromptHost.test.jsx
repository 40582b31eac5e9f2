import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Text } from '../../../components';
import { unavailablePush } from '../../../platform/unavailableServices';
import {
  buildId,
  buildPlatform,
  buildPublicProfile,
  fakeApi,
  pressButton,
  quitApp,
  renderScreen,
} from '../../../testing';
import { useLike } from '../../likes/decisions';
import { buildPush } from '../testing';
import { PermissionPromptHost } from './PermissionPromptHost';

const PROMPT_TITLE = 'Don’t miss the reply';

function LikeScreen() {
  const like = useLike();
  const [dismissedMatchIds, setDismissedMatchIds] = useState([]);

  return (
    <>
      <Button label="Like" onPress={() => like.mutate(buildPublicProfile())} />
      <Button label="Dismiss match" onPress={() => setDismissedMatchIds([like.data.match.id])} />
      {like.isSuccess && <Text>Liked</Text>}
      <PermissionPromptHost dismissedMatchIds={dismissedMatchIds} />
    </>
  );
}

function renderLikeScreen(push = buildPush()) {
  return renderScreen(LikeScreen, { platform: buildPlatform({ push }) });
}

async function sendLike(user, match = null) {
  fakeApi.on('PUT /likes/:userId', { match });
  await pressButton(user, 'Like');
  await screen.findByText('Liked', { includeHiddenElements: true });
}

test('gives the reason after the first like, before the system asks', async () => {
  const { user, platform } = await renderLikeScreen();

  await sendLike(user);

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(platform.push.requestPermission).not.toHaveBeenCalled();
});

test.each([true, false])(
  'closes when the permission request resolves to %s',
  async (grantsPermission) => {
    const { user, platform } = await renderLikeScreen(buildPush({ grantsPermission }));
    await sendLike(user);

    await pressButton(user, 'Turn on notifications');

    expect(await screen.findByRole('button', { name: 'Like' })).toBeOnTheScreen();
    expect(platform.push.requestPermission).toHaveBeenCalledTimes(1);
  },
);

test('follows the match sheet when the first like creates a match', async () => {
  const { user } = await renderLikeScreen();
  await sendLike(user, { id: buildId() });
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();

  await pressButton(user, 'Dismiss match');

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
});

test('does not return after Not now and a restart', async () => {
  const { user, platform, currentUser } = await renderLikeScreen();
  await sendLike(user);
  await pressButton(user, 'Not now');
  await quitApp(platform);
  await renderScreen(LikeScreen, { platform, currentUser });

  await sendLike(user);

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test.each([
  { condition: 'push is unavailable', push: unavailablePush },
  { condition: 'permission is already granted', push: buildPush({ hasPermission: true }) },
])('stays closed when $condition', async ({ push }) => {
  const { user } = await renderLikeScreen(push);

  await sendLike(user);

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});
