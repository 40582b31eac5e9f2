import { useEffect, useEffectEvent } from 'react';

/**
 * An inline picker, as on iOS: it reports its initial value and then each complete value in range.
 *
 * @param {import('../../../src/platform/types').DateTimePickerProps} props
 */
export function DateTimePicker({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  accessibilityLabel,
}) {
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => {
    reportInitialValue();
  }, []);

  function handleChange({ target }) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      className="system-picker"
      type={mode}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      aria-label={accessibilityLabel}
      onChange={handleChange}
    />
  );
}
