import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Makes VoiceOver read `message` when it appears or changes, unless its screen is not focused. Use
 * it with `aria-live`, which only Android implements.
 */
export function useIosAnnouncement(message) {
  // Undefined outside a screen, as in a sheet.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message && isFocused && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message, navigation]);
}
