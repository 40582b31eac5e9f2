import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

/** Short statements, each after its icon. `items` are `{icon, text}`. */
export function IconList({ items }) {
  return (
    <View role="list" style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon name={icon} size={22} color="accent" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
