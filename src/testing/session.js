import { cleanupAsync } from '@testing-library/react-native';

import { clearQueryCache, queryClient, saveQueryCache } from '../api/queryClient';
import { HAS_LAUNCHED_KEY } from '../store/sessionPersistence';
import { useSessionStore } from '../store/sessionStore';
import { appStorage } from '../store/storage';
import { buildTokens } from './factories';
import { fakeApi } from './fakeApi';

// Not in setup.js, where this import would load the design system for every test file.
beforeEach(clearQueryCache);

/** Prepares the device and the API as if `currentUser` had signed in before this launch. */
export async function storeSession(platform, currentUser) {
  await appStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  await platform.tokenStorage.saveTokens(buildTokens());
  fakeApi.on('GET /me', currentUser);
}

/** Ends the app as the system does: the session and the query cache remain only in storage. */
export async function quitApp(platform) {
  await cleanupAsync();
  await saveQueryCache(platform.config.version);
  queryClient.clear();
  useSessionStore.setState({ status: 'restoring', tokens: null });
}
