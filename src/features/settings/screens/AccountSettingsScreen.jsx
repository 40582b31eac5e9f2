import { Screen } from '../../../components';

export function AccountSettingsScreen() {
  return <Screen />;
}
