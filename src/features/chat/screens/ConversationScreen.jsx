import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState, ErrorState, Header, Screen, showErrorToast } from '../../../components';
import { ROUTES } from '../../../routes/names';
import { RoundCard } from '../../rounds/components/RoundCard';
import { RoundInvitationSheet } from '../../rounds/components/RoundInvitationSheet';
import { RoundSheetProvider } from '../../rounds/components/RoundSheetProvider';
import { BlockConfirmationSheet } from '../../safety/components/BlockConfirmationSheet';
import { ReportSheet } from '../../safety/components/ReportSheet';
import { Composer } from '../components/Composer';
import { ConversationHeader } from '../components/ConversationHeader';
import { ConversationMenu } from '../components/ConversationMenu';
import { ConversationSkeleton } from '../components/ConversationSkeleton';
import { MessageList } from '../components/MessageList';
import { SendRestrictionPanel } from '../components/SendRestrictionPanel';
import { getPartnerName } from '../partner';
import { useMatch } from '../queries';
import { discardUnsentText } from '../store';

export function ConversationScreen({ navigation, route }) {
  const { t } = useTranslation('chat');
  const { data: match, error, refetch } = useMatch(route.params.matchId);
  const header = <Header onBack={() => navigation.goBack()} />;

  function openMatchList() {
    navigation.popTo(ROUTES.TABS, { screen: ROUTES.MATCH_LIST });
  }

  function handleBlocked() {
    discardUnsentText(match.id).catch(showErrorToast);
    openMatchList();
  }

  // The member has blocked the partner, so the cached conversation must not appear either.
  if (error?.code === 'match_not_found') {
    return (
      <Screen header={header}>
        <EmptyState
          title={t('notFound.title')}
          action={{ label: t('notFound.action'), onPress: openMatchList }}
        />
      </Screen>
    );
  }
  if (!match) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ConversationSkeleton />}
      </Screen>
    );
  }
  return (
    <Conversation key={match.id} match={match} navigation={navigation} onBlocked={handleBlocked} />
  );
}

function Conversation({ match, navigation, onBlocked }) {
  const [openSheet, setOpenSheet] = useState(null);
  const { userId } = match.partner;
  const safetyTarget = { userId, nickname: getPartnerName(match), matchId: match.id };
  const canSend = match.sendRestrictions.length === 0;

  function closeSheet() {
    setOpenSheet(null);
  }

  function openScreen(routeName, params) {
    closeSheet();
    navigation.navigate(routeName, params);
  }

  return (
    <Screen
      edges={canSend ? ['top', 'bottom'] : ['top']}
      header={
        <ConversationHeader
          match={match}
          onBack={() => navigation.goBack()}
          onOpenProfile={() => openScreen(ROUTES.PROFILE_DETAIL, { userId })}
          onReport={() => setOpenSheet('report')}
          onOpenMenu={() => setOpenSheet('menu')}
        />
      }
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.body}>
        <RoundSheetProvider match={match}>
          <MessageList match={match} RoundCard={RoundCard} />
        </RoundSheetProvider>
        {canSend ? (
          <Composer matchId={match.id} onInvite={() => setOpenSheet('invitation')} />
        ) : (
          <SendRestrictionPanel restrictions={match.sendRestrictions} />
        )}
      </KeyboardAvoidingView>
      <ConversationMenu
        isOpen={openSheet === 'menu'}
        match={match}
        onClose={closeSheet}
        onOpenProfile={() => openScreen(ROUTES.PROFILE_DETAIL, { userId })}
        onOpenSafetyAdvice={() => openScreen(ROUTES.SAFETY_ADVICE)}
        onReport={() => setOpenSheet('report')}
        onBlock={() => setOpenSheet('block')}
      />
      <RoundInvitationSheet
        isOpen={openSheet === 'invitation'}
        match={match}
        onClose={closeSheet}
      />
      <ReportSheet
        target={openSheet === 'report' ? safetyTarget : null}
        onClose={closeSheet}
        onBlocked={onBlocked}
      />
      <BlockConfirmationSheet
        target={openSheet === 'block' ? safetyTarget : null}
        onClose={closeSheet}
        onBlocked={onBlocked}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
