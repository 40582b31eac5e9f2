import { Screen } from '../../../components';

export function OwnProfileScreen() {
  return <Screen />;
}
