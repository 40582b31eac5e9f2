import { Screen } from '../../../components';

export function LegalDocumentScreen() {
  return <Screen />;
}
