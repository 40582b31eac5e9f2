import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../i18n';
import { usePlatform } from '../../platform';
import { spacing } from '../../theme';
import { getToday } from '../../utils/days';
import { SelectField } from './SelectField';

/** Every day is `YYYY-MM-DD`. The picker starts at `initialDay` while `value` is empty. */
export function DateField({
  label,
  value,
  onChange,
  initialDay = getToday(),
  minimumDay,
  maximumDay,
  ...fieldProps
}) {
  const { i18n } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.field}>
      <SelectField
        label={label}
        value={value && formatDay(value, 'long')}
        icon="calendar-month-outline"
        isExpanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          value={value || initialDay}
          minimumDate={minimumDay}
          maximumDate={maximumDay}
          language={i18n.language}
          accessibilityLabel={label}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
