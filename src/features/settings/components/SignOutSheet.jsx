import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, Notice } from '../../../components';

export function SignOutSheet({ isOpen, onClose, unsentMessageCount, onConfirm }) {
  const { t } = useTranslation('settings');
  const hasUnsentMessages = unsentMessageCount > 0;

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(hasUnsentMessages ? 'signOut.confirmDiscard' : 'auth:signOut')}
      onConfirm={onConfirm}
      isDestructive={hasUnsentMessages}
    >
      {hasUnsentMessages && (
        <Notice
          tone="warning"
          title={t('signOut.unsentTitle', { count: unsentMessageCount })}
          message={t('signOut.unsentMessage')}
        />
      )}
    </ConfirmationSheet>
  );
}
