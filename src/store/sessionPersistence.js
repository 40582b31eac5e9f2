import { restoreMemberStores } from './memberStore';
import { endSession, startSession, useSessionStore } from './sessionStore';
import { appStorage } from './storage';

export const HAS_LAUNCHED_KEY = 'hasLaunched';

async function loadTokens(tokenStorage) {
  if (await appStorage.getItem(HAS_LAUNCHED_KEY)) {
    return tokenStorage.loadTokens();
  }
  // The iOS keychain survives an uninstall, so tokens found at the first launch are not ours.
  await tokenStorage.clearTokens();
  await appStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  return null;
}

/**
 * Ends the `restoring` status: signed in with the keychain's tokens, otherwise signed out.
 *
 * @param {import('../platform/types').Platform} platform
 */
export async function restoreSession({ tokenStorage, crashReporter }) {
  const [tokens] = await Promise.all([
    loadTokens(tokenStorage).catch(crashReporter.reportError),
    restoreMemberStores().catch(crashReporter.reportError),
  ]);
  if (tokens) {
    startSession(tokens);
  } else {
    await endSession('no_tokens');
  }
}

/**
 * Writes each change of the restored session's tokens to the keychain, in order.
 *
 * @param {import('../platform/types').Platform} platform
 * @returns {() => void} Stops writing.
 */
export function persistTokens({ tokenStorage, crashReporter }) {
  let lastWrite = Promise.resolve();

  return useSessionStore.subscribe(({ tokens }, previousState) => {
    if (previousState.status === 'restoring' || tokens === previousState.tokens) {
      return;
    }
    lastWrite = lastWrite
      .then(() => (tokens ? tokenStorage.saveTokens(tokens) : tokenStorage.clearTokens()))
      .catch(crashReporter.reportError);
  });
}
