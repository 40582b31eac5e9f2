import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightColors } from '../../theme/colors';

/**
 * @param {string} channelName Shown in Android's notification settings.
 * @returns {import('../types').LocalNotifications}
 */
export function createLocalNotifications(channelName) {
  const listeners = new Set();
  const pressedNotificationIds = new Set();
  let pendingData = null;

  function handlePress({ id, data }) {
    // The press that launches the app arrives both as an event and as the initial notification.
    if (!pressedNotificationIds.has(id)) {
      pressedNotificationIds.add(id);
      pendingData = data;
      emitPendingPress();
    }
  }

  function emitPendingPress() {
    if (pendingData && listeners.size > 0) {
      const data = pendingData;
      pendingData = null;
      listeners.forEach((listener) => listener(data));
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  async function handleInitialNotification() {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) {
      handlePress(initialNotification.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async displayNotification({ title, body, data }) {
      const channelId = await notifee.createChannel({
        id: 'activity',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        title: encodeText(title),
        body: encodeText(body),
        data,
        android: {
          channelId,
          color: lightColors.accentFill,
          smallIcon: 'ic_notification',
          // Without this action, a press does not open the app.
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    onPress(listener) {
      listeners.add(listener);
      emitPendingPress();
      handleInitialNotification();
      return () => {
        listeners.delete(listener);
      };
    },

    async clearNotifications() {
      pendingData = null;
      await notifee.cancelDisplayedNotifications();
    },
  };
}

/** On Android, Notifee parses the title and body as HTML, and a nickname may contain markup. */
function encodeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
