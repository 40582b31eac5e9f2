import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { usePlatform } from '../../../platform';
import { openExternalUrl } from '../../../routes/externalUrls';

export function SupportRow() {
  const { t } = useTranslation('settings');
  const { supportEmail } = usePlatform().config;

  function composeMail() {
    openExternalUrl(`mailto:${supportEmail}`, t('support.mailFailed', { supportEmail }));
  }

  return (
    <ListRow
      icon="email-outline"
      title={t('support.title')}
      description={supportEmail}
      onPress={composeMail}
    />
  );
}
