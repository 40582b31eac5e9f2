import { Linking } from 'react-native';

import { CachedImage, imageCache } from './CachedImage';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { getDeviceLanguages } from './deviceLanguages';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createLocalNotifications } from './localNotifications';
import { createNetworkStatus } from './networkStatus';
import { sharing } from './sharing';
import { deleteAbandonedFiles } from './temporaryFiles';
import { tokenStorage } from './tokenStorage';

/**
 * Create the device's adapters. Call it once, at the top level of the entry point: Sentry and
 * Notifee must install their handlers before the app renders.
 *
 * @param {import('../types').Config & {displayName: string, sentryDsn: string | null}} appConfig
 * @returns {Omit<import('../types').Platform, 'billing' | 'push'>}
 */
export function createNativePlatform({ apiUrl, displayName, sentryDsn, supportEmail, version }) {
  deleteAbandonedFiles();

  return {
    config: { apiUrl, supportEmail, version },
    crashReporter: createCrashReporter(sentryDsn),
    localNotifications: createLocalNotifications(displayName),
    networkStatus: createNetworkStatus(),
    openSystemSettings: () => Linking.openSettings(),
    CachedImage,
    DateTimePicker,
    getDeviceLanguages,
    haptics,
    imageCache,
    imagePicker,
    sharing,
    tokenStorage,
  };
}
