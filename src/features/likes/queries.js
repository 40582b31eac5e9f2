import { useQuery } from '@tanstack/react-query';

import { fetchLikePage, fetchLikeSummary } from '../../api/likes';
import { usePagedQuery } from '../../api/pagedQuery';
import { queryKeys } from '../../api/queryKeys';

/** @param {'received' | 'sent'} direction */
export function useLikeList(direction) {
  return usePagedQuery({
    queryKey: [...queryKeys.likes, 'list', direction],
    fetchPage: (page) => fetchLikePage(direction, page),
  });
}

function useLikeSummary() {
  return useQuery({ queryKey: [...queryKeys.likes, 'summary'], queryFn: fetchLikeSummary }).data;
}

export function useReceivedLikeCount() {
  return useLikeSummary()?.receivedCount ?? 0;
}

export function useIsLikeLimitReached() {
  return useLikeSummary()?.remainingLikeCount === 0;
}
