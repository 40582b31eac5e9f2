import { useRef } from 'react';

import { SystemSheet } from '../system/SystemSheet';

/**
 * A system dialog, as on Android: it reports the confirmed value and then closes.
 *
 * @param {import('../../../src/platform/types').DateTimePickerProps} props
 */
export function DateTimePicker({
  mode,
  value,
  onChange,
  onClose,
  minimumDate,
  maximumDate,
  accessibilityLabel,
}) {
  const inputRef = useRef(null);

  return (
    <SystemSheet
      title={accessibilityLabel}
      onConfirm={() => onChange(inputRef.current.value)}
      onClose={onClose}
    >
      <input
        className="system-picker"
        ref={inputRef}
        type={mode}
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        aria-label={accessibilityLabel}
      />
    </SystemSheet>
  );
}
