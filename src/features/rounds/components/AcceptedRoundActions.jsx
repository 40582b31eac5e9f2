import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { RoundDetailSheet } from './RoundDetailSheet';

export function AcceptedRoundActions({ round, match }) {
  const { t } = useTranslation('rounds');
  const [isOpen, setIsOpen] = useState(false);
  const { nickname, profile } = match.partner;

  return (
    <>
      <Button
        isCompact
        variant="tinted"
        label={t('card.details')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RoundDetailSheet
          round={round}
          partner={{ nickname, isVerified: profile?.isVerified, photo: profile?.photos[0] }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
