import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, showErrorToast, showToast, Text } from '../../../components';
import { sizes } from '../../../theme';
import { useRequestCode } from '../queries';
import { useAuthFlowStore } from '../store';
import { useCountdown } from '../useCountdown';

const RESEND_DELAY_MS = 60_000;

function formatDuration(secondCount) {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function ResendCodeButton() {
  const { t } = useTranslation('auth');
  const { credentials, codeRequestedAt } = useAuthFlowStore();
  const secondCount = useCountdown(codeRequestedAt + RESEND_DELAY_MS);
  const requestCode = useRequestCode();

  function resendCode() {
    requestCode.mutate(credentials, {
      onSuccess: () => showToast(t('code.resent')),
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <View style={styles.row}>
      {secondCount > 0 ? (
        <Text variant="small" color="textMuted" style={styles.countdown}>
          {t('code.resendIn', { duration: formatDuration(secondCount) })}
        </Text>
      ) : (
        <Button
          variant="text"
          isCompact
          label={t('code.resend')}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
});
