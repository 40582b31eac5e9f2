import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Screen } from '../../../components';
import { useSignOut } from '../queries';

/** Shown when the member is signed in, but the account is neither cached nor loadable. */
export function AccountErrorScreen({ error, onRetry }) {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();

  return (
    <Screen
      footer={<Button variant="text" label={t('signOut')} onPress={() => signOut.mutate()} />}
    >
      <ErrorState error={error} onRetry={onRetry} />
    </Screen>
  );
}
