import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Notice } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { spacing, useTheme } from '../../../theme';
import { ConversationIntro } from './ConversationIntro';

/** What precedes the loaded messages: a failure, progress, or the start of the conversation. */
export function HistoryHeader({ match, historyQuery, isEmpty }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { isLoadingError, isFetchNextPageError, isFetching, hasNextPage } = historyQuery;

  if ((isLoadingError && match.lastMessage) || (isFetchNextPageError && !isFetching)) {
    return (
      <Notice
        tone="warning"
        title={t('historyError')}
        message={getErrorMessage(historyQuery.error)}
        actionLabel={t('common:actions.retry')}
        onAction={isLoadingError ? historyQuery.refetch : historyQuery.fetchNextPage}
        style={styles.status}
      />
    );
  }
  if (hasNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common:loading')}
        color={colors.accent}
        style={styles.status}
      />
    );
  }
  const { profile } = match.partner;
  const hasSuggestion = isEmpty && match.sendRestrictions.length === 0;
  return profile && <ConversationIntro profile={profile} hasSuggestion={hasSuggestion} />;
}

const styles = StyleSheet.create({
  status: { margin: spacing.gutter },
});
