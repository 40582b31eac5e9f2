import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useIsOffline } from '../../store/connectivityStore';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';
import { OFFLINE_BAR_HEIGHT } from '../states/OfflineBar';

const TONE_ICONS = { success: 'check-circle', error: 'alert-circle', info: 'information' };
const NO_ANIMATION = { type: 'timing', duration: 0 };

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const toastConfig = {
  message: ({ isVisible, hide, props }) => isVisible && <ToastMessage {...props} onHide={hide} />,
};

/**
 * Shows the toasts of `showToast` under the header, whose buttons stay usable. Render it once,
 * after `SheetHost`.
 */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const barHeight = useIsOffline() ? OFFLINE_BAR_HEIGHT : 0;

  return (
    <View style={[styles.container, { top: insets.top + barHeight + sizes.header }]}>
      <Toast
        type="message"
        config={toastConfig}
        topOffset={spacing.xs}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </View>
  );
}

function ToastMessage({ message, title, tone, icon = TONE_ICONS[tone], action, onHide }) {
  const styles = useStyles();

  function handleAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      <Icon name={icon} size={22} color={tone === 'success' ? 'inverseSuccess' : 'inverseAccent'} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="small" weight="bold" color="onFill">
            {title}
          </Text>
        )}
        <Text variant="small" weight="medium" color="onFill">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={handleAction} style={styles.action}>
          <Text variant="small" weight="bold" color="inverseAccent" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Without the clipping, a toast that slides in would intercept presses on the header.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: sizes.control,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.inverse,
    boxShadow: shadows.card,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
