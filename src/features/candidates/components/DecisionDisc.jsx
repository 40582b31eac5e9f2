import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../../../components';
import { createThemedStyles, radii, shadows } from '../../../theme';
import { DIRECTIONS_BY_ACTION } from '../useCardSwipe';

const DISC_SIZE = 96;
const MIN_SCALE = 0.6;
const ICONS = { like: { name: 'heart', color: 'brand' }, skip: { name: 'close', color: 'scrim' } };

/** Fades in over the card as the shared value `progress` approaches the side of `action`. */
export function DecisionDisc({ action, progress }) {
  const styles = useStyles();
  const direction = DIRECTIONS_BY_ACTION[action];
  const fadeStyle = useAnimatedStyle(() => {
    const opacity = Math.max(0, direction * progress.get());
    return { opacity, transform: [{ scale: MIN_SCALE + (1 - MIN_SCALE) * opacity }] };
  });

  return (
    <Animated.View style={[styles.disc, fadeStyle]}>
      <Icon size={52} {...ICONS[action]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    position: 'absolute',
    top: '45%',
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginTop: -DISC_SIZE / 2,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
}));
