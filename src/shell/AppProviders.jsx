import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components';
import { LanguageProvider } from '../i18n';
import { PlatformProvider } from '../platform';
import { createThemedStyles, useTheme } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { SessionProvider } from './SessionProvider';

export function AppProviders({ platform, children }) {
  const styles = useStyles();
  const { isDark } = useTheme();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PlatformProvider platform={platform}>
            <LanguageProvider>
              <SessionProvider>
                <ErrorBoundary onError={platform.crashReporter.reportError}>
                  {children}
                </ErrorBoundary>
              </SessionProvider>
              <ToastHost />
            </LanguageProvider>
          </PlatformProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
