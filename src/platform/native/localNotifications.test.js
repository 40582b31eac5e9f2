import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { describeOnPlatform } from './testing/describeOnPlatform';
import { nativeModules } from './testing/nativeModules';
import notifee, { EventType } from '@notifee/react-native';
import { createLocalNotifications } from './localNotifications';

const { NotifeeApiModule } = nativeModules;
const DATA = { type: 'message', matchId: 'match-1' };
const MESSAGE = { title: 'Aya', body: 'Sent you a message', data: DATA };
const NOTIFICATION = { id: 'notification-1', ...MESSAGE };

let localNotifications;
let listener;

beforeEach(() => {
  jest.spyOn(notifee, 'onBackgroundEvent');
  localNotifications = createLocalNotifications('Teeyori');
  listener = jest.fn();
});

function emitForegroundEvent(type) {
  const event = { type, detail: { notification: NOTIFICATION } };
  DeviceEventEmitter.emit('app.notifee.notification-event', event);
}

test('displays the title, body and data', async () => {
  await localNotifications.displayNotification(MESSAGE);

  const [notification] = NotifeeApiModule.displayNotification.mock.lastCall;
  expect(notification).toMatchObject(MESSAGE);
});

test('reports a press in the foreground', () => {
  localNotifications.onPress(listener);

  emitForegroundEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('ignores a dismissal', () => {
  localNotifications.onPress(listener);

  emitForegroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('keeps a press in the background for the next listener', async () => {
  const [handleBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleBackgroundEvent({ type: EventType.PRESS, detail: { notification: NOTIFICATION } });

  localNotifications.onPress(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test('reports the press that launched the app', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

  localNotifications.onPress(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(DATA));
});

test('reports the launch press once when it also arrives as an event', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });
  localNotifications.onPress(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());

  emitForegroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops reporting presses to a removed listener', () => {
  const unsubscribe = localNotifications.onPress(listener);

  unsubscribe();
  emitForegroundEvent(EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});

test('clears the displayed notifications', async () => {
  await localNotifications.clearNotifications();

  expect(NotifeeApiModule.cancelDisplayedNotifications).toHaveBeenCalled();
});

test('discards a pending press when the notifications are cleared', async () => {
  emitForegroundEvent(EventType.PRESS);

  await localNotifications.clearNotifications();
  localNotifications.onPress(listener);

  expect(listener).not.toHaveBeenCalled();
});

describeOnPlatform('android', () => {
  test('displays on the created channel, with an action that opens the app', async () => {
    await localNotifications.displayNotification(MESSAGE);

    const [channel] = NotifeeApiModule.createChannel.mock.lastCall;
    const [notification] = NotifeeApiModule.displayNotification.mock.lastCall;
    expect(notification.android).toMatchObject({
      channelId: channel.id,
      pressAction: { launchActivity: 'default' },
    });
  });

  test('escapes markup in the text', async () => {
    await localNotifications.displayNotification({ ...MESSAGE, title: '<b>A&B', body: '>_<' });

    const [notification] = NotifeeApiModule.displayNotification.mock.lastCall;
    expect(notification).toMatchObject({ title: '&lt;b>A&amp;B', body: '>_&lt;' });
  });
});
