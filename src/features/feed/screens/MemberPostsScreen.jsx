import { Screen } from '../../../components';

export function MemberPostsScreen() {
  return <Screen />;
}
