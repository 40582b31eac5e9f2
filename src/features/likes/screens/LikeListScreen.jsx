import { Screen } from '../../../components';

export function LikeListScreen() {
  return <Screen />;
}
