import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { figtreeFonts, spacing, useTheme } from '../../theme';
import { Text } from './Text';

const HEART_PATH =
  'M48 55C36 47 27 40 27 29.5 27 22.5 32.3 17.5 38.5 17.5 42.6 17.5 46 19.6 48 23 50 19.6 53.4 17.5 57.5 17.5 63.7 17.5 69 22.5 69 29.5 69 40 60 47 48 55Z';
const TEE_PATH =
  'M37.5 57.5Q48 61.5 58.5 57.5 58 62.5 51.5 66L49.3 80Q48 83 46.7 80L44.5 66Q38 62.5 37.5 57.5Z';

export function Logo({ size = 34, hasWordmark = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View accessible role="img" aria-label={t('appName')} style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="96" height="96" rx="24" fill={`url(#${gradientId})`} />
        <Path d={HEART_PATH} fill={colors.onFill} />
        <G fill={colors.gradientStart} opacity={0.45}>
          <Circle cx="57" cy="26" r="1.7" />
          <Circle cx="62.5" cy="29" r="1.7" />
          <Circle cx="57" cy="32.5" r="1.7" />
          <Circle cx="61" cy="36" r="1.4" />
          <Circle cx="54.5" cy="38.5" r="1.4" />
        </G>
        <Path d={TEE_PATH} fill={colors.onFill} />
      </Svg>
      {hasWordmark && (
        <Text variant="title" style={styles.wordmark}>
          {t('appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Figtree in every language. With the `fontWeight` of Japanese text, Android would not find it.
  wordmark: { ...figtreeFonts.bold, fontWeight: 'normal' },
});
