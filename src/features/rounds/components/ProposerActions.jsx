import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../../components';
import { OpenRoundSheetContext } from '../sheetContext';

export function ProposerActions({ round, partnerName }) {
  const { t } = useTranslation('rounds');
  const openSheet = useContext(OpenRoundSheetContext);

  return (
    <>
      <Text variant="caption" weight="semibold" color="textMuted">
        {t('card.awaitingAnswer', { nickname: partnerName })}
      </Text>
      <Button
        isCompact
        variant="tinted"
        label={t('cancellation.proposed.action')}
        onPress={() => openSheet({ name: 'withdrawal', roundId: round.id })}
      />
    </>
  );
}
