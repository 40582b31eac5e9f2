import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../components';

/** Asks before any back action closes the focused screen while `hasChanges` is true. */
export function UnsavedChangesGuard({ hasChanges, onDiscard }) {
  const { t } = useTranslation('shell');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [preventedAction, setPreventedAction] = useState(null);

  usePreventRemove(hasChanges && isFocused, ({ data }) => setPreventedAction(data.action));

  function discardChanges() {
    onDiscard?.();
    navigation.dispatch(preventedAction);
  }

  return (
    <ConfirmationSheet
      isOpen={preventedAction !== null}
      onClose={() => setPreventedAction(null)}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keep')}
      onConfirm={discardChanges}
      isDestructive
    />
  );
}
