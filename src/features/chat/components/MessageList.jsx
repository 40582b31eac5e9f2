import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components';
import { radii, shadows, spacing } from '../../../theme';
import { buildMessageRows } from '../messageRows';
import { useMessageHistory } from '../queries';
import { useAcknowledgedMessages, useUnsentMessages } from '../store';
import { useEndAnchor } from '../useEndAnchor';
import { useOlderMessages } from '../useOlderMessages';
import { useReadReceipt } from '../useReadReceipt';
import { ConversationSkeleton } from './ConversationSkeleton';
import { HistoryHeader } from './HistoryHeader';
import { MessageRow } from './MessageRow';

const NO_MESSAGES = [];

export function MessageList({ match, RoundCard }) {
  const { t } = useTranslation('chat');
  const listRef = useRef(null);
  const historyQuery = useMessageHistory(match.id);
  const history = historyQuery.data ?? NO_MESSAGES;
  const handleViewableItemsChanged = useOlderMessages(historyQuery);
  const acknowledgedMessages = useAcknowledgedMessages(match.id, history.at(-1)?.sequence ?? 0);
  const unsentMessages = useUnsentMessages(match.id);
  const rows = useMemo(
    () =>
      buildMessageRows(
        [...history, ...acknowledgedMessages],
        unsentMessages,
        match.partnerReadSequence,
      ),
    [acknowledgedMessages, history, match.partnerReadSequence, unsentMessages],
  );
  const lastRow = rows.at(-1);
  const ownLastRowKey = lastRow?.message.senderId === match.partner.userId ? null : lastRow?.key;
  const { isNearEnd, returnToEnd, listProps } = useEndAnchor(listRef, rows.length);
  const renderRow = useCallback(
    ({ item }) => <MessageRow row={item} match={match} RoundCard={RoundCard} />,
    [match, RoundCard],
  );

  useReadReceipt(match, history);

  // Sending a message or an invitation returns the list to its end.
  useEffect(() => {
    if (ownLastRowKey) {
      returnToEnd();
    }
  }, [ownLastRowKey, returnToEnd]);

  if (historyQuery.isPending && match.lastMessage) {
    return <ConversationSkeleton />;
  }
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        role="log"
        aria-label={t('list.messages')}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.message.roundId ? 'round' : 'text')}
        renderItem={renderRow}
        ListHeaderComponent={
          <HistoryHeader match={match} historyQuery={historyQuery} isEmpty={rows.length === 0} />
        }
        onViewableItemsChanged={handleViewableItemsChanged}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {!isNearEnd && (
        <IconButton
          icon="chevron-down"
          label={t('scrollToLatest')}
          onPress={() => listRef.current.scrollToEnd({ animated: true })}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radii.field,
    boxShadow: shadows.control,
  },
});
