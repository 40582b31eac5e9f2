import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { formatDetails, formatRelativeDay, formatTime } from '../../../i18n';
import { spacing } from '../../../theme';
import { getPartnerName } from '../partner';
import { MessageBubble } from './MessageBubble';
import { UnsentMessage } from './UnsentMessage';

/** Renders one result of `buildMessageRows`. */
export function MessageRow({ row, match, RoundCard }) {
  const { message, isUnsent, separatorDay } = row;
  const isOwn = message.senderId !== match.partner.userId;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {separatorDay && (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          color="textMuted"
          style={styles.separator}
        >
          {formatRelativeDay(separatorDay)}
        </Text>
      )}
      {isUnsent ? (
        <UnsentMessage message={message} isMatchClosed={match.isClosed} />
      ) : (
        <StoredMessage row={row} match={match} isOwn={isOwn} RoundCard={RoundCard} />
      )}
    </View>
  );
}

function StoredMessage({ row: { message, isGroupEnd }, match, isOwn, RoundCard }) {
  const { t } = useTranslation('chat');
  const isRead = message.sequence <= match.partnerReadSequence;
  const receipt = isOwn && t(isRead ? 'message.read' : 'message.sent');

  return (
    <>
      {message.roundId ? (
        <View style={styles.round}>
          {/* The key keeps a recycled row from inheriting another card's state. */}
          <RoundCard key={message.roundId} roundId={message.roundId} match={match} />
        </View>
      ) : (
        <MessageBubble
          variant={isOwn ? 'own' : 'received'}
          body={message.body}
          senderName={isOwn ? t('message.you') : getPartnerName(match)}
        />
      )}
      {isGroupEnd && (
        <Text variant="caption" color="textMuted" style={styles.time}>
          {formatDetails([formatTime(message.createdAt), receipt])}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.gutter, paddingBottom: 6 },
  ownRow: { alignItems: 'flex-end' },
  separator: { alignSelf: 'center', marginVertical: spacing.md },
  round: { width: '100%', maxWidth: 300 },
  time: { marginVertical: spacing.xs },
});
