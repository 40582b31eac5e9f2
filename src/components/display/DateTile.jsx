import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../i18n';
import { radii, spacing, tones, useTheme } from '../../theme';
import { Text } from '../basics/Text';

export function DateTile({ day, tone = 'success' }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      accessible
      role="img"
      aria-label={formatDay(day, 'full')}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="caption" weight="bold" color={foreground}>
        {formatDay(day, 'weekday').toLocaleUpperCase(i18n.language)}
      </Text>
      <Text variant="subtitle" color={foreground} style={styles.dayOfMonth}>
        {formatDay(day, 'dayOfMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
  dayOfMonth: { fontSize: 22, lineHeight: 26 },
});
