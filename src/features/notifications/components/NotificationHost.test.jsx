import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { unavailablePush } from '../../../platform/unavailableServices';
import { ROUTES } from '../../../routes/names';
import {
  buildCurrentUser,
  buildId,
  buildPlatform,
  fakeSocket,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../../testing';
import { renderApp } from '../../../testing/renderApp';
import { buildPush } from '../testing';
import { NotificationHost } from './NotificationHost';

const BANNER_TEXT = 'Kenta sent you a message.';

const currentUser = buildCurrentUser();
const matchId = buildId();

function buildNotification(overrides) {
  return {
    id: buildId(),
    type: 'message',
    event: 'message',
    recipientId: currentUser.id,
    actorId: buildId(),
    actorNickname: 'Kenta',
    matchId,
    ...overrides,
  };
}

function renderHost({ push = buildPush({ hasPermission: true }), ...options } = {}) {
  return renderScreen(NotificationHost, {
    currentUser,
    platform: buildPlatform({ push }),
    ...options,
  });
}

async function deliverPushMessage(platform, notification) {
  const [listener] = platform.push.onMessage.mock.lastCall;
  await act(async () => listener({ title: 'Teeyori', body: BANNER_TEXT, data: notification }));
}

function setAppState(appState) {
  AppState.currentState = appState;
}

beforeEach(() => setAppState('active'));

describe('in the foreground', () => {
  test('a socket event shows a banner although push is unavailable', async () => {
    await renderHost({ push: unavailablePush });

    await fakeSocket.emit('notification:new', buildNotification());

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('a push message shows a banner and no system notification', async () => {
    const { platform } = await renderHost();

    await deliverPushMessage(platform, buildNotification());

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
    expect(platform.localNotifications.displayNotification).not.toHaveBeenCalled();
  });

  test('the open conversation causes no banner', async () => {
    await renderHost({ routeName: ROUTES.CONVERSATION, params: { matchId } });

    await fakeSocket.emit('notification:new', buildNotification());

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('another conversation than the open one causes a banner', async () => {
    await renderHost({ routeName: ROUTES.CONVERSATION, params: { matchId: buildId() } });

    await fakeSocket.emit('notification:new', buildNotification());

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test.each(['match', 'event_of_a_newer_server'])('%s causes no banner', async (event) => {
    await renderHost();

    await fakeSocket.emit('notification:new', buildNotification({ event }));

    expect(screen.queryByRole('button', { name: /^Notification/ })).not.toBeOnTheScreen();
  });

  test.each([
    {
      type: 'like',
      event: 'like',
      matchId: null,
      route: {
        name: ROUTES.TABS,
        params: { screen: ROUTES.LIKE_LIST, params: { direction: 'received' } },
      },
    },
    {
      type: 'message',
      event: 'message',
      route: { name: ROUTES.CONVERSATION, params: { matchId } },
    },
    {
      type: 'round',
      event: 'round_reminder',
      route: { name: ROUTES.CONVERSATION, params: { matchId } },
    },
    {
      type: 'verification',
      event: 'verification_rejected',
      matchId: null,
      route: { name: ROUTES.VERIFICATION },
    },
  ])('the banner of $event opens $route.name', async ({ route, ...fields }) => {
    const { user } = await renderHost();
    await fakeSocket.emit('notification:new', buildNotification(fields));

    await pressButton(user, /^Notification/);

    expect(getCurrentRoute()).toEqual(route);
  });
});

describe('in the background', () => {
  test('a notification appears once, as a system notification', async () => {
    const { platform } = await renderHost();
    const notification = buildNotification();
    setAppState('background');

    await fakeSocket.emit('notification:new', notification);
    await deliverPushMessage(platform, notification);

    expect(platform.localNotifications.displayNotification.mock.calls).toEqual([
      [{ title: 'Teeyori', body: BANNER_TEXT, data: notification }],
    ]);
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('the late push message of an earlier banner is not displayed', async () => {
    const { platform } = await renderHost();
    const notification = buildNotification();
    await fakeSocket.emit('notification:new', notification);
    setAppState('background');

    await deliverPushMessage(platform, notification);

    expect(platform.localNotifications.displayNotification).not.toHaveBeenCalled();
  });

  test('a push message for the previous member of the device is not displayed', async () => {
    const { platform } = await renderHost();
    setAppState('background');

    await deliverPushMessage(platform, buildNotification({ recipientId: buildId() }));

    expect(platform.localNotifications.displayNotification).not.toHaveBeenCalled();
  });
});

describe('a press on a system notification', () => {
  test('opens its screen at a cold start', async () => {
    const platform = buildPlatform();
    platform.localNotifications.onPress.mockImplementationOnce((listener) => {
      listener(buildNotification({ type: 'like', event: 'like', matchId: undefined }));
      return () => {};
    });

    await renderApp({ currentUser, platform });

    await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.LIKE_LIST));
  });

  test('opens nothing when it was sent to another member', async () => {
    const { platform } = await renderHost({ routeName: ROUTES.FEED });
    const [listener] = platform.localNotifications.onPress.mock.lastCall;

    await act(async () => listener(buildNotification({ recipientId: buildId() })));

    expect(getCurrentRoute().name).toBe(ROUTES.FEED);
  });
});
