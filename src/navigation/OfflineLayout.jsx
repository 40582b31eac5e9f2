import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar } from '../components';
import { useIsOffline } from '../store/connectivityStore';

/** Shows the Offline bar under the status bar. The screens below it then need no top inset. */
export function OfflineLayout({ children }) {
  const isOffline = useIsOffline();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [insets, isOffline],
  );

  return (
    <View style={[styles.layout, isOffline && { paddingTop: insets.top }]}>
      {isOffline && <OfflineBar />}
      <SafeAreaInsetsContext value={screenInsets}>
        {/* An absolutely positioned child, such as a notification banner, starts below the bar. */}
        <View style={styles.layout}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
