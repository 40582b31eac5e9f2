import { Screen } from '../../../components';

export function FeedScreen() {
  return <Screen />;
}
