import { Screen } from '../../../components';

export function ProfileSetupScreen() {
  return <Screen />;
}
