import { useFocusEffect } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { fetchCandidates } from '../../api/candidates';
import { usePagedQuery } from '../../api/pagedQuery';
import { queryClient } from '../../api/queryClient';
import { mutationKeys, queryKeys } from '../../api/queryKeys';
import { buildDeck, DECK_SIZE, RENDERED_CARD_COUNT } from './deck';

const REFILL_THRESHOLD = 10;
// Exceeds the rendered cards, because swipes continue while a fetch is in progress.
const PINNED_CARD_COUNT = 10;

function buildDeckKey(searchParams) {
  return [...queryKeys.candidates, searchParams];
}

export function includesDeck(deckKeys, searchParams) {
  return deckKeys.map(hashKey).includes(hashKey(buildDeckKey(searchParams)));
}

function getTopCachedIds(searchParams, cardCount) {
  const profiles = queryClient.getQueryData(buildDeckKey(searchParams))?.pages[0].items ?? [];
  return profiles.slice(0, cardCount).map(({ userId }) => userId);
}

/** Fetches the top of the ranking, and keeps the cards on screen in their positions. */
async function fetchDeck(searchParams, { signal }) {
  const pinnedIds = getTopCachedIds(searchParams, PINNED_CARD_COUNT);
  const { items } = await fetchCandidates(
    { ...searchParams, limit: DECK_SIZE, pinnedIds },
    { signal },
  );

  // A card with a pending decision is hidden, but still precedes the rendered cards in the cache.
  const hiddenCardCount = queryClient.isMutating({ mutationKey: mutationKeys.decisions });
  const renderedIds = getTopCachedIds(searchParams, hiddenCardCount + RENDERED_CARD_COUNT);
  return { hasMore: items.length >= DECK_SIZE, items: buildDeck(items, renderedIds) };
}

function selectDeck({ pages }) {
  return pages[0];
}

/**
 * `data` is `{items, hasMore}`, cached as a list of one page. The route has no cursor: likes and
 * skips exclude members from the ranking, so a refetch refills the deck.
 */
export function useDeck(searchParams) {
  const query = usePagedQuery({
    queryKey: buildDeckKey(searchParams),
    fetchPage: ({ signal }) => fetchDeck(searchParams, { signal }),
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
