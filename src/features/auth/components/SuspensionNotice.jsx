import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { usePlatform } from '../../../platform';

export function SuspensionNotice() {
  const { t } = useTranslation('auth');
  const { supportEmail } = usePlatform().config;

  return (
    <Notice
      tone="danger"
      icon="account-cancel-outline"
      title={t('errors.account_suspended')}
      message={t('notices.suspended', { supportEmail })}
    />
  );
}
