import { Screen } from '../../../components';

export function ProfileDetailScreen() {
  return <Screen />;
}
