import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { images } from '../../../assets/images';
import {
  EmptyState,
  LargeHeader,
  ListSkeleton,
  PagedList,
  QueryState,
  Screen,
  SectionTitle,
} from '../../../components';
import { ROUTES } from '../../../routes/names';
import { spacing } from '../../../theme';
import { ConversationRow } from '../components/ConversationRow';
import { NewMatchList } from '../components/NewMatchList';
import { useMatchList } from '../queries';

export function MatchListScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const isFocused = useIsFocused();
  const newMatchesQuery = useMatchList('new');
  const conversationsQuery = useMatchList('conversations');
  const conversations = conversationsQuery.data ?? [];
  // The lists refetch separately, so both can hold a match just after its first message.
  const newMatches = (newMatchesQuery.data ?? []).filter(
    (match) => !conversations.some(({ id }) => id === match.id),
  );

  function refetchLists() {
    return Promise.all([newMatchesQuery.refetch(), conversationsQuery.refetch()]);
  }

  function openConversation(match) {
    navigation.navigate(ROUTES.CONVERSATION, { matchId: match.id });
  }

  function renderEmptyState() {
    return newMatches.length > 0 ? (
      <EmptyState
        image={images.ballOnTee}
        title={t('list.noMessages.title')}
        message={t('list.noMessages.message')}
      />
    ) : (
      <EmptyState
        image={images.cartPath}
        title={t('list.noMatches.title')}
        message={t('list.noMatches.message')}
        action={{
          label: t('list.noMatches.action'),
          onPress: () => navigation.navigate(ROUTES.CANDIDATES),
        }}
      />
    );
  }

  return (
    <Screen edges={['top']} header={<LargeHeader title={t('title')} />}>
      <PagedList
        query={{ ...conversationsQuery, refetch: refetchLists }}
        // Returning to the tab updates the relative times.
        extraData={isFocused}
        keyExtractor={(match) => match.id}
        renderItem={({ item }) => (
          <ConversationRow match={item} onPress={() => openConversation(item)} />
        )}
        ListHeaderComponent={
          <>
            {newMatches.length > 0 && (
              <NewMatchList
                matches={newMatches}
                onMatchPress={openConversation}
                onEndReached={() => newMatchesQuery.fetchNextPage({ cancelRefetch: false })}
              />
            )}
            {conversations.length > 0 && (
              <SectionTitle title={t('list.messages')} style={styles.title} />
            )}
          </>
        }
        emptyState={
          <QueryState query={newMatchesQuery} skeleton={<ListSkeleton />}>
            {renderEmptyState}
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter },
});
