import { ErrorState } from './ErrorState';

/** Calls `children` with the data of `query`, also when it is cached and a refetch has failed. */
export function QueryState({ query, skeleton, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
