import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useIosAnnouncement } from '../basics/useIosAnnouncement';
import { Touchable } from '../buttons/Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
};

export function Notice({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useIosAnnouncement([title, message].filter(Boolean).join('\n'));

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" color={foreground}>
            {message}
          </Text>
        )}
        {onAction && (
          <Touchable aria-label={actionLabel} onPress={() => onAction()} style={styles.action}>
            <Text variant="small" weight="bold" color={foreground} style={styles.actionLabel}>
              {actionLabel}
            </Text>
            <Icon name="chevron-right" size={18} color={foreground} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.field },
  texts: { flex: 1, justifyContent: 'center' },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
  actionLabel: { flexShrink: 1 },
});
