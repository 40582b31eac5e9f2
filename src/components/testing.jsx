import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderAsync, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LanguageProvider } from '../i18n';
import { PlatformProvider } from '../platform';
import { buildPlatform } from '../testing/fakePlatform';
import { SheetHost } from './overlays/SheetHost';
import { ToastHost } from './overlays/ToastHost';

/** Render `element` in the providers that the design system needs, without navigation or a session. */
export async function renderComponent(element) {
  const platform = buildPlatform();
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

  await renderAsync(element, {
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <PlatformProvider platform={platform}>
          <QueryClientProvider client={queryClient}>
            <LanguageProvider>
              <SheetHost>{children}</SheetHost>
              <ToastHost />
            </LanguageProvider>
          </QueryClientProvider>
        </PlatformProvider>
      </GestureHandlerRootView>
    ),
  });
  return { user: userEvent.setup(), platform };
}
