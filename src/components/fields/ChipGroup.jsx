import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from './Chip';

/** `value` is one option's value, or an array of them when `isMultiple`. */
export function ChipGroup({ label, options, value, onChange, isMultiple = false }) {
  const selectedValues = isMultiple ? value : [value];

  function selectOption(optionValue) {
    if (!isMultiple) {
      onChange(optionValue);
    } else if (value.includes(optionValue)) {
      onChange(value.filter((selectedValue) => selectedValue !== optionValue));
    } else {
      onChange([...value, optionValue]);
    }
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = selectedValues.includes(option.value);
        return (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={isMultiple && isSelected ? 'check' : option.icon}
            isSelected={isSelected}
            onPress={() => selectOption(option.value)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
});
