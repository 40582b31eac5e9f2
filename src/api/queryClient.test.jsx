import { useMutation } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { Button, Text } from '../components';
import { endSession } from '../store/sessionStore';
import {
  buildPage,
  buildTimeoutError,
  fakeApi,
  fakeNetwork,
  fakeSocket,
  pressButton,
  quitApp,
  renderScreen,
} from '../testing';
import { httpClient } from './httpClient';
import { usePagedQuery } from './pagedQuery';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

function CaptionsScreen() {
  const { data: posts = [] } = usePagedQuery({
    queryKey: queryKeys.posts,
    fetchPage: () => httpClient.get('/posts'),
  });
  const likePost = useMutation({ mutationFn: () => httpClient.put('/posts/1/like') });

  return (
    <>
      {posts.map(({ caption }) => (
        <Text key={caption}>{caption}</Text>
      ))}
      <Button label="Like" onPress={() => likePost.mutate()} />
    </>
  );
}

function setCaption(caption) {
  fakeApi.on('GET /posts', buildPage([{ caption }]));
}

async function renderLoadedScreen() {
  setCaption('Birdie');
  const result = await renderScreen(CaptionsScreen);
  await screen.findByText('Birdie');
  return result;
}

test('refetches the screen at account:updated', async () => {
  await renderLoadedScreen();
  setCaption('Eagle');

  await fakeSocket.emit('account:updated', {});

  expect(await screen.findByText('Eagle')).toBeOnTheScreen();
});

test('refetches the screen when the socket reconnects', async () => {
  await renderLoadedScreen();
  setCaption('Eagle');

  await fakeSocket.disconnect();

  expect(await screen.findByText('Eagle')).toBeOnTheScreen();
});

test('restarts a first fetch that began before the socket connected', async () => {
  fakeApi.on('GET /posts', () => new Promise(() => {}));
  await renderScreen(CaptionsScreen);
  setCaption('Eagle');

  await fakeSocket.disconnect();

  expect(await screen.findByText('Eagle')).toBeOnTheScreen();
});

test('the toast of a query timeout retries the query', async () => {
  fakeApi.on('GET /posts', () => Promise.reject(buildTimeoutError()));
  const { user } = await renderScreen(CaptionsScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  setCaption('Birdie');

  await user.press(retryButton);

  expect(await screen.findByText('Birdie')).toBeOnTheScreen();
});

test('an offline mutation fails with a toast and is not replayed', async () => {
  const { user } = await renderLoadedScreen();
  await fakeNetwork.setOnline(false);

  await pressButton(user, 'Like');
  await screen.findByText(/Can’t connect/);
  await fakeNetwork.setOnline(true);
  await fakeSocket.waitForConnection();

  expect(fakeApi.getRequests('PUT /posts/:postId/like')).toEqual([]);
});

test('data whose last refetch failed survives an offline restart', async () => {
  const { platform, currentUser } = await renderLoadedScreen();
  await fakeNetwork.setOnline(false);
  await act(() => queryClient.refetchQueries());

  await quitApp(platform);
  await renderScreen(CaptionsScreen, { platform, currentUser });

  expect(await screen.findByText('Birdie')).toBeOnTheScreen();
});

test('a sign-out clears the cached data', async () => {
  await renderLoadedScreen();

  await act(() => endSession('expired'));

  await waitFor(() => expect(queryClient.getQueryData(queryKeys.posts)).toBeUndefined());
});
