import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createMemberStore } from '../../store/memberStore';

/** The signed-in member's outbox and its state. `useOutboxLifecycle` fills it. */
export const useOutboxStore = create(() => ({
  /** @type {ReturnType<typeof import('./outbox').openOutbox> | null} */
  outbox: null,
  /** @type {import('./outbox').UnsentMessage[]} */
  messages: [],
  isWaiting: false,
}));

export function useUnsentMessages(matchId) {
  return useOutboxStore(
    useShallow((state) => state.messages.filter((message) => message.matchId === matchId)),
  );
}

/** The text of each composer, by match id. */
const useDraftStore = createMemberStore(() => ({}), { storageKey: 'messageDrafts' });

export function useDraft(matchId) {
  return useDraftStore((drafts) => drafts[matchId] ?? '');
}

export function saveDraft(matchId, text) {
  // An undefined value is left out of the stored JSON.
  useDraftStore.setState({ [matchId]: text || undefined });
}

/** Stored, because the acknowledgement of a match sheet fails offline. */
export const useMatchSheetStore = createMemberStore(
  (set) => ({
    dismissedMatchIds: [],
    dismissMatch: (matchId) =>
      set((state) => ({ dismissedMatchIds: [...state.dismissedMatchIds, matchId] })),
  }),
  { storageKey: 'matchSheet' },
);
