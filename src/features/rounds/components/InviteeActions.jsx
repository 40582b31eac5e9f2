import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmationSheet, showErrorToast, Text } from '../../../components';
import { usePlatform } from '../../../platform';
import { spacing } from '../../../theme';
import { useAcceptRound, useDeclineRound } from '../queries';

/** `restriction` is the match's first send restriction, which prevents accepting but not declining. */
export function InviteeActions({ round, restriction }) {
  const { t } = useTranslation('rounds');
  const { haptics } = usePlatform();
  const [openSheet, setOpenSheet] = useState(null);
  const acceptMutation = useAcceptRound(round.id);
  const declineMutation = useDeclineRound(round.id);

  async function acceptInvitation({ confirmSameDay }) {
    try {
      await acceptMutation.mutateAsync({ confirmSameDay });
      haptics.triggerFeedback('success');
    } catch (error) {
      if (error.code === 'round_on_same_day') {
        setOpenSheet('sameDay');
      } else {
        showErrorToast(error);
      }
    }
  }

  return (
    <>
      {restriction && (
        <Text variant="caption" weight="semibold" color="warning">
          {t(`restrictions.${restriction}`)}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="tinted"
          label={t('card.decline')}
          onPress={() => setOpenSheet('decline')}
          style={styles.button}
        />
        <Button
          isCompact
          icon={restriction && 'lock-outline'}
          label={t('card.accept')}
          isDisabled={Boolean(restriction)}
          onPress={() => acceptInvitation({ confirmSameDay: false })}
          style={styles.button}
        />
      </View>
      <ConfirmationSheet
        isOpen={openSheet === 'sameDay'}
        onClose={() => setOpenSheet(null)}
        title={t('sameDay.title')}
        message={t('sameDay.message')}
        confirmLabel={t('sameDay.confirm')}
        cancelLabel={t('notNow')}
        onConfirm={() => acceptInvitation({ confirmSameDay: true })}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={openSheet === 'decline'}
        onClose={() => setOpenSheet(null)}
        title={t('decline.title')}
        message={t('decline.message')}
        confirmLabel={t('decline.confirm')}
        cancelLabel={t('notNow')}
        isLoading={declineMutation.isPending}
        onConfirm={declineMutation.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
