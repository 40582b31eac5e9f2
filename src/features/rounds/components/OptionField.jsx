import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Text } from '../../../components';
import { spacing } from '../../../theme';

/** A labelled `ChipGroup` bound to the react-hook-form field `name`. */
export function OptionField({ control, name, label, options }) {
  const { field } = useController({ control, name });

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="semibold">
        {label}
      </Text>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
