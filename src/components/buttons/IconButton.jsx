import { View } from 'react-native';

import { createThemedStyles, radii, sizes } from '../../theme';
import { Icon } from '../basics/Icon';
import { CountBadge } from '../display/CountBadge';
import { Touchable } from './Touchable';

const ICONS = {
  outlined: { color: 'accent', size: 24 },
  plain: { color: 'textMuted', size: 22 },
  overlay: { color: 'onFill', size: 20 },
  filled: { color: 'onFill', size: 24 },
  success: { color: 'success', size: 24 },
};

/** `label` is the accessible name; it should include `badgeCount` when one is shown. */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = ICONS[variant].color,
  badgeCount = 0,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View style={[styles.shape, styles[variant]]}>
        <Icon name={icon} size={ICONS[variant].size} color={color} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  shape: {
    width: sizes.headerButton,
    height: sizes.headerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  overlay: { width: 32, height: 32, borderRadius: radii.tag, backgroundColor: colors.photoOverlay },
  filled: { backgroundColor: colors.brand },
  success: { backgroundColor: colors.successTint },
  badge: { position: 'absolute', top: -4, right: -4 },
}));
