import { useTranslation } from 'react-i18next';

import { images } from '../../assets/images';
import { getErrorMessage } from '../../i18n';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      image={error.isConnectionError ? images.mistyMorning : images.bunker}
      title={t(error.isConnectionError ? 'errorState.offlineTitle' : 'errorState.title')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
