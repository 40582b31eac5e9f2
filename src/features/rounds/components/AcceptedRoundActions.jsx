import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { OpenRoundSheetContext } from '../sheetContext';

export function AcceptedRoundActions({ round }) {
  const { t } = useTranslation('rounds');
  const openSheet = useContext(OpenRoundSheetContext);

  return (
    <Button
      isCompact
      variant="tinted"
      label={t('card.details')}
      onPress={() => openSheet({ name: 'details', roundId: round.id })}
    />
  );
}
