import './controls.css';

import { useDeviceSettings } from '../deviceSettings';

/** A segmented control for the device setting `name`. `options` maps each value to its label. */
export function SettingSegments({ name, label, options }) {
  const selectedValue = useDeviceSettings((settings) => settings[name]);

  return (
    <div className="setting" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {Object.entries(options).map(([value, optionLabel]) => (
          <label key={value}>
            <input
              type="radio"
              name={name}
              checked={value === selectedValue}
              onChange={() => useDeviceSettings.setState({ [name]: value })}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
