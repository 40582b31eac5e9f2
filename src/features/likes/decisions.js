/**
 * A decision is a like or a skip, and its mutation takes the member's public profile. Lists hide
 * the member while it is pending, and the cache changes only on success, so a failure needs no
 * rollback.
 */
import { useMutation, useMutationState } from '@tanstack/react-query';

import { createLike, createSkip, deleteSkip } from '../../api/likes';
import { buildPagesUpdater } from '../../api/pagedQuery';
import { removePostsByAuthor } from '../../api/postLists';
import { findDeckKeys, removeListedProfile } from '../../api/profileLists';
import { applyConfirmedChange, queryClient, reloadQueries } from '../../api/queryClient';
import { mutationKeys, queryKeys } from '../../api/queryKeys';
import { showErrorToast } from '../../components';
import { usePlatform } from '../../platform';
import { useSkipStore } from './store';

async function settleDecision(_result, error, { userId }) {
  if (error?.code === 'member_not_found') {
    removePostsByAuthor(userId);
  }
  if (!error || error.code === 'member_not_found') {
    await removeListedProfile(userId);
    reloadQueries(queryKeys.likes);
  } else if (error.code === 'like_limit_reached') {
    reloadQueries(queryKeys.likes);
  }
}

export function useLike() {
  const { haptics } = usePlatform();
  const clearSkip = useSkipStore((state) => state.clearSkip);

  async function recordLike({ match }, { userId }) {
    clearSkip(userId);
    if (match) {
      // This opens the match sheet, also when the socket is disconnected.
      reloadQueries(queryKeys.matches);
    }
    const changes = { relationship: match ? 'matched' : 'liked', matchId: match?.id ?? null };
    await applyConfirmedChange(
      [...queryKeys.profiles, userId],
      (profile) => profile && { ...profile, ...changes },
    );
  }

  return useMutation({
    mutationKey: mutationKeys.like,
    mutationFn: ({ userId }) => createLike(userId),
    onMutate: () => haptics.triggerFeedback('impact'),
    onSuccess: recordLike,
    onSettled: settleDecision,
  });
}

/** The third argument of the mutation's `onSuccess` is the `SkipRecord` that `useUndoSkip` takes. */
export function useSkip() {
  const recordSkip = useSkipStore((state) => state.recordSkip);
  const clearSkip = useSkipStore((state) => state.clearSkip);

  return useMutation({
    mutationKey: mutationKeys.skip,
    mutationFn: ({ userId }) => createSkip(userId),
    onMutate: (profile) => {
      const skipRecord = { profile, deckKeys: findDeckKeys(profile.userId) };
      recordSkip(skipRecord);
      return skipRecord;
    },
    onError: (_error, { userId }) => clearSkip(userId),
    onSettled: settleDecision,
  });
}

async function restoreProfile({ profile, deckKeys }) {
  // A block since the skip has set the cached profile to null.
  if (queryClient.getQueryData([...queryKeys.profiles, profile.userId]) === null) {
    showErrorToast({ code: 'member_not_found' });
    return;
  }
  const updater = buildPagesUpdater((items) => [
    profile,
    ...items.filter(({ userId }) => userId !== profile.userId),
  ]);
  reloadQueries(queryKeys.likes);
  await Promise.all(deckKeys.map((queryKey) => applyConfirmedChange(queryKey, updater)));
}

/** The mutation takes a `SkipRecord`, and returns its member to the top of the decks. */
export function useUndoSkip() {
  const clearSkip = useSkipStore((state) => state.clearSkip);

  return useMutation({
    mutationFn: ({ profile }) => deleteSkip(profile.userId),
    onSuccess: async (_response, skipRecord) => {
      clearSkip(skipRecord.profile.userId);
      await restoreProfile(skipRecord);
    },
  });
}

/** Returns the ids of the members whose like or skip is pending, from any screen. */
export function usePendingUserIds() {
  return useMutationState({
    filters: { mutationKey: mutationKeys.decisions, status: 'pending' },
    select: (mutation) => mutation.state.variables.userId,
  });
}

/** Returns the last `SkipRecord` once it is confirmed, so that an undo cannot overtake its skip. */
export function useLastSkip() {
  const lastSkip = useSkipStore((state) => state.lastSkip);
  const pendingUserIds = usePendingUserIds();

  return pendingUserIds.includes(lastSkip?.profile.userId) ? null : lastSkip;
}
