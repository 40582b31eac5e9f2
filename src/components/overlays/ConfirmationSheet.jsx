import { useTranslation } from 'react-i18next';

import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';
import { Sheet } from './Sheet';

/** Asks before an action. It stays open after `onConfirm`, until the caller closes it. */
export function ConfirmationSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  children,
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button variant="tinted" label={cancelLabel ?? t('actions.cancel')} onPress={onClose} />
        </>
      }
    >
      {Boolean(message) && <Text color="textMuted">{message}</Text>}
      {children}
    </Sheet>
  );
}
