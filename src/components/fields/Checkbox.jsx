import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../buttons/Touchable';
import { FieldMessage } from './FieldMessage';

export function Checkbox({ label, isChecked, onChange, error }) {
  const uncheckedColor = error ? 'danger' : 'fieldBorder';

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'accent' : uncheckedColor}
        />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
