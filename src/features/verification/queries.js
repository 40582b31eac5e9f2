import { useMutation, useQuery } from '@tanstack/react-query';

import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { fetchVerification, submitVerification } from '../../api/verification';

/** A moderator's decision emits `account:updated`, which refetches every query. */
export function useVerification() {
  return useQuery({ queryKey: queryKeys.verification, queryFn: fetchVerification });
}

export function useSubmitVerification() {
  return useMutation({
    mutationFn: submitVerification,
    onSuccess: (status) => queryClient.setQueryData(queryKeys.verification, status),
    // Also after an error: the server may have stored a submission whose response was lost.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.verification });
      queryClient.invalidateQueries({ queryKey: queryKeys.me });
    },
    meta: { hasErrorToast: false },
  });
}
