import { Children } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { Text } from '../basics/Text';

/** A group of rows with dividers between them. */
export function ListSection({ title, children }) {
  const styles = useStyles();

  return (
    <View>
      {Boolean(title) && (
        <Text role="heading" variant="small" weight="semibold" color="textMuted">
          {title}
        </Text>
      )}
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
