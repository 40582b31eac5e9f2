import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../../../components';
import { useRequestPushPermission } from '../push';
import { usePermissionPrompt } from '../usePermissionPrompt';
import { NotificationIllustration } from './NotificationIllustration';

/** Gives the reason for notifications after the first like, before the system asks. */
export function PermissionPromptHost({ dismissedMatchIds }) {
  const { t } = useTranslation('notifications');
  const { isOpen, dismissPrompt } = usePermissionPrompt(dismissedMatchIds);
  const permissionRequest = useRequestPushPermission();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={dismissPrompt}
      label={t('prompt.title')}
      footer={
        <>
          <Button
            label={t('prompt.action')}
            isLoading={permissionRequest.isPending}
            onPress={permissionRequest.mutate}
          />
          <Button variant="text" label={t('prompt.dismiss')} onPress={dismissPrompt} />
        </>
      }
    >
      <NotificationIllustration />
      <Text role="heading" variant="title" align="center">
        {t('prompt.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t('prompt.message')}
      </Text>
    </Sheet>
  );
}
