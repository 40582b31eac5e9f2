import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../../theme';

const PULSE_DURATION_MS = 800;
const LIST_ROW_COUNT = 6;

export function Skeleton({ width, height, radius = radii.tag, style }) {
  const styles = useStyles();

  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses the `Skeleton` blocks inside it. Reanimated omits the pulse when motion is reduced. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** The skeleton of a list whose rows have an avatar and two lines of text. */
export function ListSkeleton() {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={56} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={16} />
            <Skeleton width="75%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.border },
  group: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
