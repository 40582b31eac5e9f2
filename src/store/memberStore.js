import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './sessionStore';
import { appStorage } from './storage';

const persistedStores = [];

function createPersistedStore(initializer, storageKey) {
  const store = create(
    persist(initializer, {
      name: storageKey,
      storage: createJSONStorage(() => appStorage),
      skipHydration: true,
    }),
  );
  persistedStores.push(store);
  return store;
}

/**
 * Creates a zustand store that every sign-out resets to its initial state.
 *
 * @template State
 * @param {import('zustand').StateCreator<State>} initializer
 * @param {{storageKey?: string}} [options] With `storageKey`, the state survives a restart and is
 *   restored before the first screen mounts.
 * @returns {import('zustand').UseBoundStore<import('zustand').StoreApi<State>>}
 */
export function createMemberStore(initializer, { storageKey } = {}) {
  const store = storageKey ? createPersistedStore(initializer, storageKey) : create(initializer);
  onSignOut(() => store.setState(store.getInitialState(), true));
  return store;
}

export async function restoreMemberStores() {
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
