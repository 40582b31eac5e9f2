import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, CountBadge, Icon, Text, Touchable } from '../../../components';
import { formatList, formatRelativeTime } from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { getPartnerName, getPartnerThumbnailUrl } from '../partner';
import { useDraft, useUnsentMessages } from '../store';

/** @returns {{text: string, icon?: string, color?: string}} */
function usePreview({ id, lastMessage, partner, isClosed }) {
  const { t } = useTranslation('chat');
  const unsentMessage = useUnsentMessages(id).at(-1);
  const draft = useDraft(id).trim();

  if (isClosed) {
    return { text: t('restrictions.closed.title') };
  }
  if (unsentMessage?.refusal) {
    const text = t('preview.refused', { body: unsentMessage.body });
    return { text, icon: 'alert-circle', color: 'danger' };
  }
  if (unsentMessage) {
    return { text: t('preview.waiting', { body: unsentMessage.body }), icon: 'clock-outline' };
  }
  // An open match without a message is listed here only while the partner is suspended.
  if (!lastMessage) {
    return { text: t('restrictions.partner_unavailable.title') };
  }
  if (draft) {
    return { text: t('preview.draft', { body: draft }), icon: 'pencil-outline' };
  }
  if (lastMessage.body === null) {
    return { text: t('message.locked'), icon: 'lock-outline' };
  }
  const isOwn = lastMessage.senderId !== partner.userId;
  if (lastMessage.roundId) {
    const text = t(isOwn ? 'preview.ownInvitation' : 'preview.invitation');
    return { text, icon: 'golf', color: 'success' };
  }
  return { text: isOwn ? t('preview.own', { body: lastMessage.body }) : lastMessage.body };
}

export function ConversationRow({ match, onPress }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isUnread = match.unreadCount > 0;
  const { text, icon, color = isUnread ? 'text' : 'textMuted' } = usePreview(match);
  const name = getPartnerName(match);
  const time = formatRelativeTime(match.lastActivityAt);
  const unreadLabel = isUnread && t('list.unreadCount', { count: match.unreadCount });

  return (
    <Touchable
      aria-label={formatList([name, unreadLabel, text, time].filter(Boolean))}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar url={getPartnerThumbnailUrl(match)} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="label" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text
            variant="small"
            color={color}
            weight={isUnread ? 'semibold' : 'regular'}
            numberOfLines={1}
            style={styles.fill}
          >
            {text}
          </Text>
          <CountBadge count={match.unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1, marginRight: spacing.xs },
}));
