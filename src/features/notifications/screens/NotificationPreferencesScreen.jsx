import { Screen } from '../../../components';

export function NotificationPreferencesScreen() {
  return <Screen />;
}
