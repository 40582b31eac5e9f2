import { ErrorState } from './ErrorState';

const OFFLINE_ERROR = { code: 'network_error', isConnectionError: true };

/** Calls `children` with the data of `query`, also when it is cached and a refetch has failed. */
export function QueryState({ query, skeleton, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError || query.isPaused) {
    return <ErrorState error={query.error ?? OFFLINE_ERROR} onRetry={query.refetch} />;
  }
  return skeleton;
}
