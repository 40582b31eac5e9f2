import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { usePlatform } from '../../../platform';
import { usePushStatus, useRequestPushPermission } from '../push';

/** Says where alerts appear on this device, and offers the step that turns notifications on. */
export function PushStatusNotice() {
  const { t } = useTranslation('notifications');
  const { openSystemSettings } = usePlatform();
  const status = usePushStatus();
  const { mutate: requestPermission } = useRequestPushPermission();

  if (status === 'unknown') {
    return null;
  }
  const propsByStatus = {
    unavailable: { tone: 'neutral' },
    granted: { tone: 'success', icon: 'bell-check-outline' },
    not_requested: {
      tone: 'accent',
      icon: 'bell-ring-outline',
      actionLabel: t('prompt.action'),
      onAction: requestPermission,
    },
    denied: {
      tone: 'warning',
      icon: 'bell-off-outline',
      actionLabel: t('pushStatus.denied.action'),
      onAction: openSystemSettings,
    },
  };

  return (
    <Notice
      title={t(status === 'granted' ? 'pushStatus.enabledTitle' : 'pushStatus.disabledTitle')}
      message={t(`pushStatus.${status}.message`)}
      {...propsByStatus[status]}
    />
  );
}
