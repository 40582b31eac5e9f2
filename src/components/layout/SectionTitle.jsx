import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../basics/Text';

export function SectionTitle({ title, right, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
