import { nativeModules } from './testing/nativeModules';
import { HapticFeedbackTypes } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

test.each([
  ['selection', HapticFeedbackTypes.selection],
  ['impact', HapticFeedbackTypes.impactMedium],
  ['success', HapticFeedbackTypes.notificationSuccess],
])('plays %s feedback as %s, subject to the system setting', (type, nativeType) => {
  haptics.triggerFeedback(type);

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
    nativeType,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
