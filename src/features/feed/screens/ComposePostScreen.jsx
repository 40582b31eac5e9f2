import { Screen } from '../../../components';

export function ComposePostScreen() {
  return <Screen />;
}
