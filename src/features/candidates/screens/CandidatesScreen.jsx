import { Screen } from '../../../components';

export function CandidatesScreen() {
  return <Screen />;
}
