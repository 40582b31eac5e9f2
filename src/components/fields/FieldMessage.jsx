import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from '../basics/Text';

/** The text under a control: its `error`, or else its `hint`. */
export function FieldMessage({ error, hint }) {
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
    }
  }, [error]);

  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="small" color="danger">
        {error}
      </Text>
    );
  }
  if (hint) {
    return (
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    );
  }
  return null;
}
