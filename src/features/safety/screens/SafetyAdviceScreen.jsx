import { Screen } from '../../../components';

export function SafetyAdviceScreen() {
  return <Screen />;
}
