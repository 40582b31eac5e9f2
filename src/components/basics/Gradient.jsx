import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../../theme';

/**
 * Fills its parent, which clips it with `overflow: 'hidden'`. `primary` runs from rose to plum;
 * `scrim` darkens toward the bottom, behind text on a photo.
 */
export function Gradient({ variant = 'primary', style }) {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {variant === 'primary' ? (
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          ) : (
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.scrim} stopOpacity={0} />
              <Stop offset="0.5" stopColor={colors.scrim} stopOpacity={0.6} />
              <Stop offset="1" stopColor={colors.scrim} stopOpacity={0.9} />
            </LinearGradient>
          )}
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
