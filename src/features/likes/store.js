import { createMemberStore } from '../../store/memberStore';

/**
 * @typedef {object} SkipRecord
 * @property {object} profile The skipped member.
 * @property {import('@tanstack/react-query').QueryKey[]} deckKeys The decks that listed the member.
 */

/** `lastSkip` is a `SkipRecord`, or null when no skip can be undone. */
export const useSkipStore = createMemberStore((set) => ({
  lastSkip: null,
  recordSkip: (skipRecord) => set({ lastSkip: skipRecord }),
  clearSkip: (userId) =>
    set((state) => (state.lastSkip?.profile.userId === userId ? { lastSkip: null } : state)),
}));
