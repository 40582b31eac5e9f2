import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { showErrorToast } from '../components';
import { useConnectivityStore } from '../store/connectivityStore';
import { getPageItems } from './pagedQuery';
import { CACHE_LIFETIME_MS, persistOptions, unthrottledPersister } from './queryPersistence';

const STALE_TIME_MS = 30_000;

function refetchFailedQueries() {
  return queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => query.state.status === 'error',
  });
}

function handleQueryError(error) {
  // Without a network, the Offline bar already explains the failure and a retry cannot succeed.
  if (error.isConnectionError && useConnectivityStore.getState().hasNetwork) {
    showErrorToast(error, { onRetry: refetchFailedQueries });
  }
}

/** A mutation whose screen presents the error itself opts out with `meta: {hasErrorToast: false}`. */
function handleMutationError(error, _variables, _onMutateResult, mutation) {
  if (mutation.meta?.hasErrorToast !== false) {
    showErrorToast(error);
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleQueryError }),
  mutationCache: new MutationCache({ onError: handleMutationError }),
  defaultOptions: {
    queries: {
      // Offline, a query fails and keeps its data. By default it would stay loading.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_LIFETIME_MS,
    },
    // Offline, a mutation fails. By default it would be replayed later, without the member's action.
    mutations: { networkMode: 'always' },
  },
});

/** Returns the items of every cached list under `queryKey`. */
export function getCachedItems(queryKey) {
  return queryClient.getQueriesData({ queryKey }).flatMap(([, data]) => getPageItems(data));
}

/**
 * Invalidates the queries under `queryKey`, or all. Unlike `invalidateQueries`, it also restarts a
 * first fetch in progress, whose response can predate the change.
 */
export async function reloadQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Applies a change that the server has confirmed to the queries under `queryKey`. It first awaits
 * their fetches in progress, whose results can predate the change.
 */
export async function applyConfirmedChange(queryKey, updater) {
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  queryClient.setQueriesData({ queryKey }, updater);
}

/** Writes the cache to storage now. Automatic writes are delayed by up to one second. */
export function saveQueryCache(appVersion) {
  return persistQueryClientSave({
    ...persistOptions,
    persister: unthrottledPersister,
    queryClient,
    buster: appVersion,
  });
}

export async function clearQueryCache() {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
