import { Screen } from '../../../components';

export function VerificationScreen() {
  return <Screen />;
}
