import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components';
import { ICONS_BY_TYPE } from '../notificationTypes';
import { useSaveNotificationPreference } from '../queries';

/** Moves at once, and returns to the stored value `isEnabled` if the save fails. */
export function PreferenceSwitch({ type, isEnabled }) {
  const { t } = useTranslation('notifications');
  const { mutate, isPending, variables: pendingValue } = useSaveNotificationPreference(type);

  return (
    <SwitchRow
      icon={ICONS_BY_TYPE[type]}
      title={t(`types.${type}.title`)}
      description={t(`types.${type}.description`)}
      value={isPending ? pendingValue : isEnabled}
      onChange={mutate}
    />
  );
}
