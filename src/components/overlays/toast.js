import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage, i18n } from '../../i18n';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

let lastAction;

/**
 * @param {string} message
 * @param {object} [options]
 * @param {'success' | 'error' | 'info'} [options.tone]
 * @param {string} [options.icon] Replaces the icon of `tone`.
 * @param {string} [options.title]
 * @param {{label: string, onPress: () => void}} [options.action]
 */
export function showToast(message, { tone = 'success', icon, title, action } = {}) {
  lastAction = action;
  Toast.show({
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: { message, tone, icon, title, action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error, { onRetry } = {}) {
  showToast(getErrorMessage(error), {
    tone: 'error',
    action: onRetry && { label: i18n.t('actions.retry'), onPress: onRetry },
  });
}

/** Hides the toast if its action calls `onRetry`. A later toast stays. */
export function hideRetryToast(onRetry) {
  if (lastAction?.onPress === onRetry) {
    Toast.hide();
  }
}
