import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { CancellationSheet } from './CancellationSheet';

export function ProposerActions({ round, partnerName }) {
  const { t } = useTranslation('rounds');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Text variant="caption" weight="semibold" color="textMuted">
        {t('card.awaitingAnswer', { nickname: partnerName })}
      </Text>
      <Button
        isCompact
        variant="tinted"
        label={t('cancellation.proposed.action')}
        onPress={() => setIsConfirming(true)}
      />
      <CancellationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        round={round}
        partnerName={partnerName}
      />
    </>
  );
}
