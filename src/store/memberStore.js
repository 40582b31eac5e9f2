import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './sessionStore';
import { appStorage } from './storage';

const KEY_PREFIX = 'member:';

const stores = [];

// Metro evaluates a module at its first use, so a store can be created long after the launch, or
// never. Therefore all stored values are read at launch, and all are deleted at sign-out.
let storedValues = {};

const storage = createJSONStorage(() => ({
  getItem: (key) => storedValues[key] ?? null,
  setItem: (key, value) => appStorage.setItem(key, value),
  removeItem: (key) => appStorage.removeItem(key),
}));

async function getStoredKeys() {
  const keys = await appStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX));
}

/**
 * Creates a zustand store that every sign-out resets to its initial state.
 *
 * @template State
 * @param {import('zustand').StateCreator<State>} initializer
 * @param {{storageKey?: string}} [options] With `storageKey`, the state survives a restart and is
 *   restored before any screen reads it.
 * @returns {import('zustand').UseBoundStore<import('zustand').StoreApi<State>>}
 */
export function createMemberStore(initializer, { storageKey } = {}) {
  const store = create(
    storageKey
      ? persist(initializer, { name: `${KEY_PREFIX}${storageKey}`, storage })
      : initializer,
  );
  stores.push(store);
  return store;
}

export async function restoreMemberStores() {
  storedValues = await appStorage.getMany(await getStoredKeys());
  stores.forEach((store) => store.persist?.rehydrate());
}

onSignOut(async () => {
  storedValues = {};
  stores.forEach((store) => store.setState(store.getInitialState(), true));
  await appStorage.removeMany(await getStoredKeys());
});
