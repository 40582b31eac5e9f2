import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

const VARIANTS = {
  ...tones,
  solid: { foreground: 'onFill', background: 'successFill' },
  highlight: { foreground: 'onFill', background: 'accentFill' },
  photo: { foreground: 'onFill', background: 'photoTag' },
  overlay: { foreground: 'onFill', background: 'photoOverlay' },
};

/** A read-only label. A tone as `variant` gives a tinted pill; the other variants suit photos. */
export function Tag({ label, icon, variant = 'accent', isSmall = false, style }) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <View
      style={[
        styles.tag,
        variant in tones && styles.pill,
        isSmall && styles.small,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isSmall ? 14 : 17} color={foreground} />}
      <Text
        variant={isSmall ? 'caption' : 'small'}
        weight="semibold"
        color={foreground}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.tag,
  },
  pill: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radii.card },
  small: { paddingHorizontal: 9, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
