import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';

/** `progress` is from 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
