import { useDeviceSettings } from '../deviceSettings';
import { useSystemStore } from '../system/systemStore';

const pressListeners = new Set();

/** @type {import('../../../src/platform/types').LocalNotifications} */
export const localNotifications = {
  async displayNotification({ title, body, data }) {
    if (useDeviceSettings.getState().hasNotificationPermission) {
      const onPress = () => pressListeners.forEach((listener) => listener(data));
      useSystemStore.setState({ notification: { title, body, onPress } });
    }
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
  clearNotifications: async () => useSystemStore.setState({ notification: null }),
};
