import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';
import { ListCell } from './ListCell';
import { QueryState } from './QueryState';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

// FlashList's default keeps the first row in place, which hides rows that are added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A `FlashList` of a `usePagedQuery` result, with all its states. Further props go to the list. */
export function PagedList({
  query,
  skeleton = <ListSkeleton />,
  emptyState,
  contentContainerStyle,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <QueryState query={query} skeleton={skeleton}>
      {(items) => (
        <FlashList
          data={items}
          onEndReached={loadNextPage}
          maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
          refreshControl={refreshControl}
          CellRendererComponent={ListCell}
          ListEmptyComponent={emptyState}
          ListFooterComponent={<NextPageStatus query={query} />}
          contentContainerStyle={[styles.content, contentContainerStyle]}
          {...listProps}
        />
      )}
    </QueryState>
  );
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.footer} />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <View style={styles.footer}>
        <Text variant="small" color="textMuted" align="center">
          {getErrorMessage(query.error)}
        </Text>
        <Button variant="text" label={t('actions.retry')} onPress={query.fetchNextPage} />
      </View>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { padding: spacing.gutter },
});
