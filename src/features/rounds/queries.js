import { useMutation, useQuery } from '@tanstack/react-query';

import { reloadAvailabilityQueries } from '../../api/availabilityCache';
import { queryClient, reloadQueries } from '../../api/queryClient';
import { queryKeys, roundKeys } from '../../api/queryKeys';
import {
  acceptRound,
  cancelRound,
  declineRound,
  fetchRound,
  fetchUpcomingRounds,
  proposeRound,
} from '../../api/rounds';
import { showToast } from '../../components';
import { i18n } from '../../i18n';
import { getJapanInstant, getToday } from '../../utils/days';
import { isRoundActive } from './status';

// Applies while the tee time has passed on the device's clock but not on the server's.
const CLOCK_SKEW_INTERVAL_MS = 30_000;
// A timer overflows after 24 days.
const MAX_REFETCH_INTERVAL_MS = 24 * 60 * 60 * 1000;

function getRoundKey(roundId) {
  return [...roundKeys.details, roundId];
}

/** The calendar marks every round, so it needs all pages at once. */
async function fetchAllUpcomingRounds({ signal }) {
  const rounds = [];
  let cursor = null;
  do {
    const page = await fetchUpcomingRounds({ cursor, signal });
    rounds.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rounds;
}

/** A list from the offline cache can be several days old. */
function selectRoundsFromToday(rounds) {
  return rounds.filter(({ day }) => day >= getToday());
}

export function useUpcomingRounds() {
  return useQuery({
    queryKey: roundKeys.upcoming,
    queryFn: fetchAllUpcomingRounds,
    select: selectRoundsFromToday,
  });
}

/** No event announces the tee time, so an active round is refetched then to update `isPast`. */
function getRefetchInterval({ state: { data: round } }) {
  if (!round?.teeTime || !isRoundActive(round)) {
    return false;
  }
  const remainingMs = getJapanInstant(round.day, round.teeTime) - Date.now();
  return remainingMs > 0 ? Math.min(remainingMs, MAX_REFETCH_INTERVAL_MS) : CLOCK_SKEW_INTERVAL_MS;
}

export function buildRoundOptions(roundId) {
  return {
    queryKey: getRoundKey(roundId),
    queryFn: ({ signal }) => fetchRound(roundId, { signal }),
  };
}

export function useRound(roundId) {
  return useQuery({ ...buildRoundOptions(roundId), refetchInterval: getRefetchInterval });
}

/** Reloads what a change of `round` affects: simultaneous changes can arrive in either order. */
export function reloadRoundQueries(round) {
  reloadQueries(getRoundKey(round.id));
  if (round.state === 'accepted' || round.state === 'canceled') {
    reloadQueries(roundKeys.upcoming);
    reloadQueries(queryKeys.candidates);
    reloadAvailabilityQueries();
  }
}

function storeRound(round) {
  queryClient.setQueryData(getRoundKey(round.id), round);
  if (round.state === 'canceled') {
    queryClient.setQueryData(roundKeys.upcoming, (rounds) =>
      rounds?.filter(({ id }) => id !== round.id),
    );
  }
}

/** `resultKey` selects the text of the success toast. */
function useRoundMutation(resultKey, options) {
  return useMutation({
    onSuccess: (round) => {
      storeRound(round);
      reloadRoundQueries(round);
      showToast(i18n.t(`rounds:results.${resultKey}`));
    },
    onError: (error) => {
      // A conflict means that the cached rounds are out of date.
      if (error.status === 409) {
        reloadQueries(queryKeys.rounds);
      }
    },
    ...options,
  });
}

export function useProposeRound(matchId) {
  return useRoundMutation('proposed', {
    mutationFn: (proposal) => proposeRound(matchId, proposal),
    meta: { hasErrorToast: false },
  });
}

export function useAcceptRound(roundId) {
  return useRoundMutation('accepted', {
    mutationFn: (acceptance) => acceptRound(roundId, acceptance),
    meta: { hasErrorToast: false },
  });
}

export function useDeclineRound(roundId) {
  return useRoundMutation('declined', { mutationFn: () => declineRound(roundId) });
}

export function useCancelRound(round) {
  const resultKey = round.state === 'proposed' ? 'withdrawn' : 'canceled';
  return useRoundMutation(resultKey, { mutationFn: () => cancelRound(round.id) });
}
