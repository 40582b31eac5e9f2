import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Checkbox,
  IconButton,
  IconList,
  ListCard,
  Notice,
  Sheet,
} from '../../../components';
import { useDeleteAccount } from '../queries';
import { DataExportRow } from './DataExportRow';

const EFFECT_ICONS = {
  hidden: 'eye-off-outline',
  erased: 'trash-can-outline',
  messages: 'chat-outline',
};

export function AccountDeletionSheet({ isOpen, onClose, canSubscribe, onOpenPlans }) {
  const { t } = useTranslation('settings');
  const { mutate: deleteAccount, isPending } = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  function closeSheet() {
    setIsAcknowledged(false);
    onClose();
  }

  function openPlans() {
    closeSheet();
    onOpenPlans();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('deletion.title')}
      headerRight={
        <IconButton
          variant="plain"
          icon="close"
          label={t('common:actions.cancel')}
          onPress={closeSheet}
        />
      }
      footer={
        <>
          <Checkbox
            label={t('deletion.acknowledgement')}
            isChecked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <Button
            variant="danger"
            label={t('deletion.confirm')}
            isDisabled={!isAcknowledged}
            isLoading={isPending}
            onPress={() => deleteAccount()}
          />
        </>
      }
    >
      {canSubscribe && (
        <Notice
          tone="warning"
          title={t('deletion.billing.title')}
          message={t('deletion.billing.message')}
          actionLabel={t('deletion.billing.action')}
          onAction={openPlans}
        />
      )}
      <IconList
        items={Object.entries(EFFECT_ICONS).map(([effect, icon]) => ({
          icon,
          text: t(`deletion.effects.${effect}`),
        }))}
      />
      <ListCard>
        <DataExportRow description={t('deletion.exportHint')} />
      </ListCard>
    </Sheet>
  );
}
