import { SettingSwitch } from './SettingSwitch';

export function PermissionSwitches() {
  return (
    <>
      <SettingSwitch name="hasCameraPermission" label="Camera" />
      <SettingSwitch name="hasLibraryPermission" label="Photo library" />
      <SettingSwitch name="hasNotificationPermission" label="Notifications" />
    </>
  );
}
