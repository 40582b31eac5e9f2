import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';

/** Returns the `refreshControl` of a scroll view, which shows progress until `refetch` resolves. */
export function useRefreshControl(refetch) {
  const { colors } = useTheme();
  // `query.isRefetching` is also true during background refetches, which must not move the content.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.elevated}
    />
  );
}
