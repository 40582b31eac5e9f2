import { supportEmail, version } from '../../../app.json';
import { useDeviceSettings } from '../deviceSettings';
import { useSystemStore } from '../system/systemStore';
import { CachedImage } from './CachedImage';
import { DateTimePicker } from './DateTimePicker';
import { imageCache } from './imageCache';
import { imagePicker } from './imagePicker';
import { localNotifications } from './localNotifications';
import { networkStatus } from './networkStatus';
import { billing, push } from './services';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

/** @type {import('../../../src/platform/types').Platform} */
export const previewPlatform = {
  config: { apiUrl: location.origin, supportEmail, version },
  tokenStorage,
  imagePicker,
  openSystemSettings: async () => useSystemStore.setState({ isSettingsOpen: true }),
  DateTimePicker,
  CachedImage,
  imageCache,
  localNotifications,
  crashReporter: { setUserId: () => {}, reportError: (error) => console.error(error) },
  networkStatus,
  getDeviceLanguages: () => [useDeviceSettings.getState().language],
  haptics: { triggerFeedback: () => {} },
  sharing,
  billing,
  push,
};
