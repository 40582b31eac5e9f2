import { create } from 'zustand';

/**
 * `voluntary` and `deleted` follow the member's own action; the other reasons are forced.
 * `no_tokens` is a launch without usable tokens.
 *
 * @typedef {'voluntary' | 'deleted' | 'expired' | 'suspended' | 'no_tokens'} SignOutReason
 */

export const useSessionStore = create(() => ({
  /** @type {'restoring' | 'signed_out' | 'signed_in'} */
  status: 'restoring',
  /** @type {import('../platform/types').Tokens | null} */
  tokens: null,
  /** Changes at each sign-in and sign-out, which identifies work left from an earlier session. */
  sessionId: 0,
  /** @type {SignOutReason | null} */
  signOutReason: null,
}));

const signOutListeners = new Set();

/**
 * Calls `listener` at each sign-out, so that it deletes the data of the member.
 *
 * @param {(reason: SignOutReason) => unknown} listener
 * @returns {() => void} Removes the listener.
 */
export function onSignOut(listener) {
  signOutListeners.add(listener);
  return () => {
    signOutListeners.delete(listener);
  };
}

/** @param {import('../platform/types').Tokens} tokens */
export function startSession(tokens) {
  useSessionStore.setState(({ sessionId }) => ({
    status: 'signed_in',
    tokens,
    sessionId: sessionId + 1,
    signOutReason: null,
  }));
}

/**
 * Signs out on this device at once, and resolves when every `onSignOut` listener has settled.
 *
 * @param {SignOutReason} reason
 */
export async function endSession(reason) {
  useSessionStore.setState(({ sessionId }) => ({
    status: 'signed_out',
    tokens: null,
    sessionId: sessionId + 1,
    signOutReason: reason,
  }));
  await Promise.allSettled([...signOutListeners].map(async (listener) => listener(reason)));
}
