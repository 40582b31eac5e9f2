import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { SheetHost } from '../components';
import { navigationRef } from '../routes/navigationRef';
import { useTheme } from '../theme';
import { OfflineLayout } from './OfflineLayout';

function buildNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accentFill,
    },
  };
}

/**
 * The container of a navigator, with the parts that all its screens share. Each navigator has its
 * own, so that no route or open sheet survives a sign-in or a sign-out.
 */
export function NavigationRoot({ children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <SheetHost>
        <OfflineLayout>{children}</OfflineLayout>
      </SheetHost>
    </NavigationContainer>
  );
}
