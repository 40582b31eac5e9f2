import { Screen } from '../../../components';

export function ConversationScreen() {
  return <Screen />;
}
