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
  /** Stored by the server, but not in their history until a catch-up has filled a gap. */
  acknowledgedMessages: [],
}));

export function useUnsentMessages(matchId) {
  return useOutboxStore(
    useShallow((state) => state.messages.filter((message) => message.matchId === matchId)),
  );
}

export function useAcknowledgedMessages(matchId, afterSequence) {
  return useOutboxStore(
    useShallow((state) =>
      state.acknowledgedMessages.filter(
        (message) => message.matchId === matchId && message.sequence > afterSequence,
      ),
    ),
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

/** Deletes the draft and the unsent messages of a conversation that the member cannot open again. */
export function discardUnsentText(matchId) {
  saveDraft(matchId, '');
  return useOutboxStore.getState().outbox.discardMatch(matchId);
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
