import { Screen } from '../../../components';

export function ProfileEditorScreen() {
  return <Screen />;
}
