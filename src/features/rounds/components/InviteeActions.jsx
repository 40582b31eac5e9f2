import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components';
import { spacing } from '../../../theme';
import { OpenRoundSheetContext } from '../sheetContext';
import { useInvitationAcceptance } from '../useInvitationAcceptance';

/** `restriction` is the match's first send restriction, which prevents accepting but not declining. */
export function InviteeActions({ round, restriction }) {
  const { t } = useTranslation('rounds');
  const openSheet = useContext(OpenRoundSheetContext);
  const acceptInvitation = useInvitationAcceptance(round.id);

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
          onPress={() => openSheet({ name: 'decline', roundId: round.id })}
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
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
