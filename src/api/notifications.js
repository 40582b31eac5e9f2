import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The server takes the language of this device's push messages from `Accept-Language`. */
export function registerPushToken(token) {
  return httpClient.put('/me/push-token', { token });
}

/** @returns {Promise<Schemas['NotificationPreferences']>} */
export function fetchNotificationPreferences() {
  return httpClient.get('/me/notification-preferences');
}

/**
 * @param {Schemas['NotificationType']} type
 * @returns {Promise<Schemas['NotificationPreferences']>}
 */
export function saveNotificationPreference(type, isEnabled) {
  return httpClient.put(`/me/notification-preferences/${type}`, { isEnabled });
}
