import { useDeviceSettings } from '../deviceSettings';
import { useSystemStore } from '../system/systemStore';

function getVisibilityState() {
  const isCovered =
    useDeviceSettings.getState().isScreenLocked || useSystemStore.getState().isSettingsOpen;
  return document.hidden || isCovered ? 'hidden' : 'visible';
}

function dispatchOnChange(store, names) {
  store.subscribe((state, previousState) => {
    if (names.some((name) => state[name] !== previousState[name])) {
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
  });
}

/**
 * Puts the app in the background while the lock screen or the system settings cover it.
 * react-native-web derives `AppState` from the document's visibility.
 */
export function simulateAppState() {
  Object.defineProperty(document, 'visibilityState', { get: getVisibilityState });
  dispatchOnChange(useSystemStore, ['isSettingsOpen']);
  // On a phone, a return to the foreground follows every change of a permission.
  dispatchOnChange(useDeviceSettings, ['isScreenLocked', 'hasNotificationPermission']);
}
