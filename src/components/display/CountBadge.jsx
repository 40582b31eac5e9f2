import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Text } from '../basics/Text';

const MAX_COUNT = 99;

export function CountBadge({ count, style }) {
  const styles = useStyles();

  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onFill"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accentFill,
  },
}));
