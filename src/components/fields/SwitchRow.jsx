import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../theme';
import { ListRow } from '../display/ListRow';

const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 150;

/** A row that is a switch as a whole, so its target is much larger than the track. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  checkedTrack: { backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onFill },
}));
