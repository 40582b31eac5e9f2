import { useCallback, useState } from 'react';

import { openDestination } from '../destinations';
import { useNotificationEvents } from '../events';
import { NotificationBanner } from './NotificationBanner';

/** Shows the banner of the latest notification, above any screen. */
export function NotificationHost() {
  const [notification, setNotification] = useState(null);
  const dismissBanner = useCallback(() => setNotification(null), []);

  useNotificationEvents(setNotification);

  function handlePress() {
    dismissBanner();
    openDestination(notification);
  }

  return (
    notification && (
      <NotificationBanner
        notification={notification}
        onPress={handlePress}
        onDismiss={dismissBanner}
      />
    )
  );
}
