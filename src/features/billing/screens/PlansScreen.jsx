import { Screen } from '../../../components';

export function PlansScreen() {
  return <Screen />;
}
