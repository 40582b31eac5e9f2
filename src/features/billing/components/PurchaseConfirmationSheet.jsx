import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../../../components';
import { PremiumHero } from './PremiumHero';

export function PurchaseConfirmationSheet({ isOpen, isVerified, onClose, onContinue }) {
  const { t } = useTranslation('billing');

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={t('confirmation.title')}
      footer={<Button label={t('confirmation.action')} onPress={onContinue} />}
    >
      <PremiumHero title={t('confirmation.title')} />
      <Text color="textMuted">
        {t(isVerified ? 'confirmation.message' : 'confirmation.unverifiedMessage')}
      </Text>
    </Sheet>
  );
}
