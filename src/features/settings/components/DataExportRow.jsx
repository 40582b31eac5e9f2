import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useExportAccount } from '../queries';

export function DataExportRow({ description }) {
  const { t } = useTranslation('settings');
  const { mutate: exportAccount, isPending } = useExportAccount();

  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('export')}
      description={description}
      isLoading={isPending}
      onPress={() => exportAccount()}
    />
  );
}
