import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../api/useCurrentUser';
import { Button, Sheet, Tag, Text } from '../../../components';
import { formatDay } from '../../../i18n';
import { usePlatform } from '../../../platform';
import { ROUTES } from '../../../routes/names';
import { navigationRef } from '../../../routes/navigationRef';
import { spacing } from '../../../theme';
import { useMatchSheetStore } from '../store';
import { useUnseenMatch } from '../useUnseenMatch';
import { MatchPhotos } from './MatchPhotos';

/** Shows the sheet of each new match once, above any screen. */
export function MatchSheetHost() {
  const match = useUnseenMatch();

  return match ? <MatchSheet key={match.id} match={match} /> : null;
}

function MatchSheet({ match }) {
  const { t } = useTranslation('chat');
  const { haptics } = usePlatform();
  const ownProfile = useCurrentUser().profile;
  const dismissMatch = useMatchSheetStore((state) => state.dismissMatch);
  const partnerProfile = match.partner.profile;
  const [firstSharedDay] = partnerProfile.overlappingDays;

  useEffect(() => {
    haptics.triggerFeedback('success');
  }, [haptics]);

  function closeSheet() {
    dismissMatch(match.id);
  }

  function openConversation() {
    closeSheet();
    navigationRef.navigate(ROUTES.CONVERSATION, { matchId: match.id });
  }

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      label={t('matchSheet.title')}
      footer={
        <>
          <Button label={t('matchSheet.openChat')} onPress={openConversation} />
          <Button variant="tinted" label={t('matchSheet.keepBrowsing')} onPress={closeSheet} />
        </>
      }
    >
      <MatchPhotos ownProfile={ownProfile} partnerProfile={partnerProfile} />
      <View style={styles.texts}>
        <Text role="heading" variant="display" color="accent" align="center">
          {t('matchSheet.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('matchSheet.message', { nickname: partnerProfile.nickname })}
        </Text>
        {firstSharedDay && (
          <Tag
            variant="success"
            icon="calendar-check-outline"
            label={t('matchSheet.sharedDay', { day: formatDay(firstSharedDay.day) })}
            style={styles.sharedDay}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center', gap: spacing.xs },
  sharedDay: { marginTop: spacing.sm },
});
