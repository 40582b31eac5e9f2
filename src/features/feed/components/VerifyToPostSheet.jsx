import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components';

export function VerifyToPostSheet({ verification, isOpen, onClose, onVerify }) {
  const { t } = useTranslation('feed');
  const variant = verification === 'pending' ? 'pending' : 'unverified';

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('verifyToPost.title')}
      message={t(`verifyToPost.${variant}.message`)}
      confirmLabel={t(`verifyToPost.${variant}.action`)}
      cancelLabel={t('common:actions.close')}
      onConfirm={onVerify}
    />
  );
}
