import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PickerModal } from './PickerModal';

/** @type {import('react').ComponentType<import('../types').DateTimePickerProps>} */
export const DateTimePicker = Platform.select({ ios: WheelPicker, android: DialogPicker });

function WheelPicker(props) {
  const { mode, value, onChange, onClose, language, accessibilityLabel } = props;
  const [selectedValue, setSelectedValue] = useState(value);

  function confirmSelection() {
    onChange(selectedValue);
    onClose();
  }

  return (
    <PickerModal onConfirm={confirmSelection} onCancel={onClose}>
      <NativeDateTimePicker
        {...getPickerOptions({ ...props, value: selectedValue })}
        locale={language}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => setSelectedValue(formatValue(mode, date))}
        style={styles.wheel}
      />
    </PickerModal>
  );
}

// The library's Android component resets the open dialog whenever a callback's identity changes.
function DialogPicker(props) {
  const { mode, onChange, onClose } = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      is24Hour: true,
      onValueChange: (_event, date) => {
        onChange(formatValue(mode, date));
        onClose();
      },
      onDismiss: onClose,
    });
  });
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * A time is shown in UTC, which has no daylight saving gap. A day is noon in the device's time
 * zone, because Android applies the bounds in that zone whatever `timeZoneName` is.
 */
function getPickerOptions({ mode, value, minimumDate, maximumDate }) {
  const commonOptions = { mode, display: 'spinner' };
  if (mode === 'time') {
    return { ...commonOptions, timeZoneName: 'UTC', value: new Date(`2000-01-01T${value}:00Z`) };
  }
  return {
    ...commonOptions,
    value: getLocalNoon(value),
    minimumDate: minimumDate && getLocalNoon(minimumDate),
    maximumDate: maximumDate && getLocalNoon(maximumDate),
  };
}

function getLocalNoon(day) {
  return dayjs(`${day}T12:00`).toDate();
}

function formatValue(mode, date) {
  return mode === 'time' ? date.toISOString().slice(11, 16) : dayjs(date).format('YYYY-MM-DD');
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
