import { useFocusEffect } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { fetchCandidates } from '../../api/candidates';
import { usePagedQuery } from '../../api/pagedQuery';
import { queryClient } from '../../api/queryClient';
import { mutationKeys, queryKeys } from '../../api/queryKeys';
import { mergeRanking, RENDERED_CARD_COUNT } from './deck';

const DECK_SIZE = 20;
const REFILL_THRESHOLD = 10;

function buildDeckKey(searchParams) {
  return [...queryKeys.candidates, searchParams];
}

export function includesDeck(deckKeys, searchParams) {
  return deckKeys.map(hashKey).includes(hashKey(buildDeckKey(searchParams)));
}

/** Fetches the top of the ranking, and keeps the cards on screen in their positions. */
async function fetchDeck(searchParams, { signal, mountTime }) {
  const { items } = await fetchCandidates({ ...searchParams, limit: DECK_SIZE }, { signal });
  const hasMore = items.length === DECK_SIZE;

  const { data, dataUpdatedAt } = queryClient.getQueryState(buildDeckKey(searchParams));
  // A card with a pending decision is hidden, but still precedes the rendered cards in the cache.
  const hiddenCardCount = queryClient.isMutating({ mutationKey: mutationKeys.decisions });
  const cachedProfiles = data?.pages[0].items ?? [];
  return {
    hasMore,
    items: mergeRanking({
      pinnedProfiles: cachedProfiles.slice(0, hiddenCardCount + RENDERED_CARD_COUNT),
      rankedProfiles: items,
      // A partial ranking omits members who were only outranked. A deck from an earlier launch is
      // exempt, because it would otherwise keep a suspended or hidden member indefinitely.
      keepsUnranked: hasMore && dataUpdatedAt >= mountTime,
    }),
  };
}

function selectDeck({ pages }) {
  return pages[0];
}

/**
 * `data` is `{items, hasMore}`, cached as a list of one page. The route has no cursor: likes and
 * skips exclude members from the ranking, so a refetch refills the deck.
 */
export function useDeck(searchParams) {
  const [mountTime] = useState(Date.now);
  const query = usePagedQuery({
    queryKey: buildDeckKey(searchParams),
    fetchPage: ({ signal }) => fetchDeck(searchParams, { signal, mountTime }),
    select: selectDeck,
    staleTime: 0,
  });
  const { data: deck, dataUpdatedAt, refetch } = query;
  const needsRefill = deck?.hasMore && deck.items.length <= REFILL_THRESHOLD;
  const isEmpty = deck?.items.length === 0;

  // Each decision changes `dataUpdatedAt`, and so repeats a refill that has failed.
  useEffect(() => {
    if (needsRefill) {
      refetch({ cancelRefetch: false });
    }
  }, [dataUpdatedAt, needsRefill, refetch]);

  // An exhausted deck gets no refill, but members can have joined since its last fetch.
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) {
        refetch({ cancelRefetch: false });
      }
    }, [isEmpty, refetch]),
  );

  return query;
}
