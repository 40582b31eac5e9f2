import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectField } from '../../../components';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../theme';
import { formatTeeTime } from '../formatters';

/** Every time is `HH:MM`. The picker starts at `initialTime` while `value` is empty. */
export function TimeField({ label, value, onChange, initialTime, ...fieldProps }) {
  const { i18n } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View style={styles.field}>
      <SelectField
        label={label}
        value={formatTeeTime(value)}
        icon="clock-outline"
        isExpanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          value={value || initialTime}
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
