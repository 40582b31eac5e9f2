import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '../../api/ApiError';
import { fetchSubscription } from '../../api/billing';
import { reloadQueries } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePlatform } from '../../platform';

const CONFIRMATION_POLL_INTERVAL_MS = 2_000;

const subscriptionOptions = { queryKey: queryKeys.subscription, queryFn: fetchSubscription };

/** Gives a failure of the store the error code that the server uses for its own provider. */
function throwBillingError(error) {
  throw error instanceof ApiError
    ? error
    : new ApiError({ code: 'billing_unavailable', detail: error.message });
}

/** Refetches the subscription, and the matches, whose `sendRestrictions` depend on it. */
export function reloadSubscription() {
  return Promise.all([reloadQueries(queryKeys.subscription), reloadQueries(queryKeys.matches)]);
}

export function useSubscription() {
  return useQuery(subscriptionOptions);
}

export function usePlanOffers() {
  const { billing } = usePlatform();

  return useQuery({
    queryKey: queryKeys.planOffers,
    queryFn: () => billing.getPlans().catch(throwBillingError),
    staleTime: 0,
  });
}

/** A purchase that the store has accepted is confirmed only when the server reports its plan. */
export function usePurchase() {
  const { billing, haptics } = usePlatform();
  const mutation = useMutation({
    mutationFn: (plan) => billing.purchase(plan).catch(throwBillingError),
  });
  const isPaid = mutation.data === 'purchased';
  const isApplied = (status) => status?.plan === mutation.variables && status.hasPremium;
  const { data: subscription } = useQuery({
    ...subscriptionOptions,
    refetchInterval: ({ state }) =>
      isPaid && !isApplied(state.data) ? CONFIRMATION_POLL_INTERVAL_MS : false,
  });
  const isConfirmed = isPaid && isApplied(subscription);

  useEffect(() => {
    if (isConfirmed) {
      haptics.triggerFeedback('success');
      reloadQueries(queryKeys.matches);
    }
  }, [haptics, isConfirmed]);

  return {
    start: mutation.mutate,
    reset: mutation.reset,
    isPending: mutation.isPending,
    isAwaitingConfirmation: isPaid && !isConfirmed,
    isConfirmed,
  };
}

/** The mutation resolves to the subscription that the server reports after the restore. */
export function useRestorePurchase() {
  const { billing } = usePlatform();

  return useMutation({
    mutationFn: () => billing.restore().then(fetchSubscription, throwBillingError),
    onSuccess: reloadSubscription,
  });
}
