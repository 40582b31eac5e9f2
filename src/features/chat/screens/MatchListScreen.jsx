import { Screen } from '../../../components';

export function MatchListScreen() {
  return <Screen />;
}
