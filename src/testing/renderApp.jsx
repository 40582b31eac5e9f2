// Not exported by index.js, because importing the app loads every feature.
import { render, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { useSessionStore } from '../store/sessionStore';
import { buildPlatform } from './fakePlatform';
import { storeSession } from './session';

/**
 * Launches the whole app. Without `currentUser`, the session is whatever `platform` has stored.
 *
 * @param {{currentUser?: object, platform?: import('../platform/types').Platform}} [options]
 */
export async function renderApp({ currentUser, platform = buildPlatform() } = {}) {
  if (currentUser) {
    await storeSession(platform, currentUser);
  }
  render(<App platform={platform} />);
  await waitFor(() => expect(useSessionStore.getState().status).not.toBe('restoring'));
  return { user: userEvent.setup(), platform };
}
