import { useWindowDimensions, View } from 'react-native';

import { Gradient, Icon, Logo, Skeleton } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

const WINDOW_HEIGHT_RATIO = 0.18;

/** A stack of notifications. It has no text, which a member could mistake for a real one. */
export function NotificationIllustration() {
  const styles = useStyles();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);

  return (
    <View aria-hidden style={[styles.illustration, { height }]}>
      <Gradient />
      <View style={styles.frontCard}>
        <Logo size={40} />
        <View style={styles.lines}>
          <Skeleton width="45%" height={10} />
          <Skeleton width="85%" height={10} />
        </View>
        <Icon name="bell-ring" color="accent" />
      </View>
      <View style={styles.backCard} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    borderRadius: radii.photo,
    overflow: 'hidden',
  },
  frontCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.elevated,
  },
  lines: { flex: 1, gap: spacing.sm },
  backCard: {
    height: spacing.md,
    marginHorizontal: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.elevated,
    opacity: 0.5,
  },
}));
