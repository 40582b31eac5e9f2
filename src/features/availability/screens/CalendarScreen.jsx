import { Screen } from '../../../components';

export function CalendarScreen() {
  return <Screen />;
}
