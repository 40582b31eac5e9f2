import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useCurrentUser } from '../../api/useCurrentUser';
import { useSocketEvent } from '../../api/useSocketEvent';
import { i18n } from '../../i18n';
import { usePlatform } from '../../platform';
import { isConversationOpen, openDestination } from './destinations';

function isInBackground() {
  return AppState.currentState === 'background';
}

/** A match has no banner, because its sheet opens. Nor has an event that a newer server added. */
function needsBanner({ event, matchId }) {
  return i18n.exists(`notifications:banners.${event}.title`) && !isConversationOpen(matchId);
}

/**
 * Presents each notification once, although it arrives both on the socket and as a push message:
 * through `onBanner` in the foreground, and as a system notification in the background.
 *
 * @param {(notification: import('../../api/schema').components['schemas']['Notification']) => void} onBanner
 */
export function useNotificationEvents(onBanner) {
  const { localNotifications, push } = usePlatform();
  const { id: userId } = useCurrentUser();
  const [presentedIds] = useState(() => new Set());

  function presentOnce({ id, recipientId }, presentNotification) {
    // A push message can have been sent before its recipient signed out of this device.
    if (recipientId === userId && !presentedIds.has(id)) {
      presentedIds.add(id);
      presentNotification();
    }
  }

  function presentBanner(notification) {
    presentOnce(notification, () => needsBanner(notification) && onBanner(notification));
  }

  // The background is left to the push message, which the system may display without the app.
  useSocketEvent('notification:new', (notification) => {
    if (!isInBackground()) {
      presentBanner(notification);
    }
  });

  const handlePushMessage = useEffectEvent((message) => {
    if (isInBackground()) {
      presentOnce(message.data, () => localNotifications.displayNotification(message));
    } else {
      presentBanner(message.data);
    }
  });

  const handlePress = useEffectEvent((notification) => {
    if (notification.recipientId === userId) {
      openDestination(notification);
    }
  });

  useEffect(() => push.onMessage((message) => handlePushMessage(message)), [push]);
  useEffect(() => localNotifications.onPress((data) => handlePress(data)), [localNotifications]);
}
