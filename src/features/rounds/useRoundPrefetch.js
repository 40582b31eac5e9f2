import { matchQuery, replaceEqualDeep, useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getCachedItems, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { buildRoundOptions } from './queries';
import { hasRoundDetails, isRoundActive } from './status';

/** Returns the ids of the rounds that cached messages refer to. */
function useReferencedRoundIds() {
  const [roundIds, setRoundIds] = useState([]);

  useEffect(() => {
    function updateRoundIds() {
      const cachedIds = getCachedItems(queryKeys.messages).flatMap(({ roundId }) => roundId ?? []);
      setRoundIds((previousIds) => replaceEqualDeep(previousIds, cachedIds));
    }

    updateRoundIds();
    return queryClient.getQueryCache().subscribe(({ type, query }) => {
      const isDataChange = type === 'updated' || type === 'removed';
      if (isDataChange && matchQuery({ queryKey: queryKeys.messages }, query)) {
        updateRoundIds();
      }
    });
  }, []);

  return roundIds;
}

function canRoundChange({ state: { data: round } }) {
  return !round || !hasRoundDetails(round) || isRoundActive(round);
}

/**
 * Caches the round of each cached invitation message, so that its card opens offline without a
 * visit. The query stays active, and is therefore reloaded, for as long as the round can change.
 */
export function useRoundPrefetch() {
  const roundIds = useReferencedRoundIds();

  useQueries({
    queries: roundIds.map((roundId) => ({
      ...buildRoundOptions(roundId),
      enabled: canRoundChange,
      notifyOnChangeProps: [],
    })),
  });
}
