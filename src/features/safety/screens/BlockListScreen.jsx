import { Screen } from '../../../components';

export function BlockListScreen() {
  return <Screen />;
}
