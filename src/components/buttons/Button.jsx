import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onFill', background: 'accentFill' },
  tinted: { foreground: 'accent', background: 'accentTint' },
  danger: { foreground: 'onFill', background: 'dangerFill' },
  text: { foreground: 'accent' },
  dangerText: { foreground: 'danger' },
};

/** Shows progress and ignores presses while `isLoading`, or until a promise from `onPress` settles. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const [isPending, setIsPending] = useState(false);
  const isBusy = isLoading || isPending;
  const { foreground, background } = VARIANTS[variant];
  const contentColor = isDisabled ? 'textMuted' : foreground;
  const isLarge = Boolean(background) && !isCompact;

  function handlePress() {
    const result = onPress();
    if (result instanceof Promise) {
      setIsPending(true);
      result.finally(() => setIsPending(false));
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        background && [
          styles.filled,
          { backgroundColor: colors[isDisabled ? 'surface' : background] },
        ],
        isLarge && styles.large,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && !isDisabled && <Gradient />}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={contentColor} />}
        <Text
          variant="label"
          weight="bold"
          color={contentColor}
          align="center"
          style={[styles.label, isLarge && styles.largeLabel]}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[contentColor]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  filled: { paddingHorizontal: spacing.lg, borderRadius: radii.sheet, overflow: 'hidden' },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1, fontSize: 15 },
  largeLabel: { fontSize: 17 },
});
