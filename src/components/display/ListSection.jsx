import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';

/** A group of rows with dividers between them. */
export function ListSection({ children }) {
  const styles = useStyles();

  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
