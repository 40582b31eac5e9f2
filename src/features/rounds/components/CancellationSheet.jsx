import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components';
import { useCancelRound } from '../queries';

/** Asks before canceling a proposed or accepted `round`. */
export function CancellationSheet({ isOpen, onClose, round, partnerName }) {
  const { t } = useTranslation('rounds', { keyPrefix: `cancellation.${round.state}` });
  const cancelMutation = useCancelRound(round);

  return (
    <ConfirmationSheet
      isDestructive
      isOpen={isOpen}
      onClose={onClose}
      title={t('title')}
      message={t('message', { nickname: partnerName })}
      confirmLabel={t('action')}
      cancelLabel={t('keep')}
      isLoading={cancelMutation.isPending}
      onConfirm={cancelMutation.mutate}
    />
  );
}
