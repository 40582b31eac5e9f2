import './controls.css';

import { useDeviceSettings } from '../deviceSettings';

/** A switch for the Boolean device setting `name`. */
export function SettingSwitch({ name, label }) {
  const isChecked = useDeviceSettings((settings) => settings[name]);

  return (
    <label className="setting">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={() => useDeviceSettings.setState({ [name]: !isChecked })}
      />
    </label>
  );
}
