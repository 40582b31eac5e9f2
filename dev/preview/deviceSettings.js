import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEVICE_SETTINGS_KEY } from './storageKeys';

/** The simulated phone's settings. The control panel writes them and the stand-ins read them. */
export const useDeviceSettings = create(
  persist(
    () => ({
      language: navigator.language.startsWith('ja') ? 'ja' : 'en',
      colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
      screenSize: 'regular',
      isOffline: false,
      isScreenLocked: false,
      isBillingUnreachable: false,
      hasCameraPermission: true,
      hasLibraryPermission: true,
      hasNotificationPermission: true,
      isNotificationPermissionRequested: false,
    }),
    { name: DEVICE_SETTINGS_KEY },
  ),
);

// The control panel and the app run in separate frames, each with its own copy of this store.
window.addEventListener('storage', (event) => {
  if (event.key === DEVICE_SETTINGS_KEY) {
    useDeviceSettings.persist.rehydrate();
  }
});
