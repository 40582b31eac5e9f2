import { Linking } from 'react-native';

import { showToast } from '../components';

/** Opens `url` in another app, or shows `failureMessage` when no installed app handles it. */
export async function openExternalUrl(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(failureMessage, { tone: 'info' });
  }
}
