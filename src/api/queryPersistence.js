import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { appStorage } from '../store/storage';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

// The cache is one AsyncStorage value, which Android cannot read above 2 MB.
const MAX_PAGE_COUNT = 2;
const MAX_CHARACTERS_PER_RESOURCE = 150_000;

/** Returns the dehydrated `query` with its first pages only, and without a failed refetch's error. */
function trimQuery(query) {
  const { data } = query.state;
  const trimmedData = data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the most recently updated queries of each root key, until that key reaches its limit. */
function selectRecentQueries(queries) {
  const characterCounts = {};
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const [resource] = query.queryKey;
      const characterCount = characterCounts[resource] ?? 0;
      if (characterCount >= MAX_CHARACTERS_PER_RESOURCE) {
        return false;
      }
      characterCounts[resource] = characterCount + JSON.stringify(query).length;
      return true;
    });
}

function serializeCache({ clientState, ...metadata }) {
  const queries = selectRecentQueries(clientState.queries.map(trimQuery));
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

const persisterOptions = { storage: appStorage, key: 'queryCache', serialize: serializeCache };

export const unthrottledPersister = createAsyncStoragePersister({
  ...persisterOptions,
  throttleTime: 0,
});

export const persistOptions = {
  persister: createAsyncStoragePersister(persisterOptions),
  maxAge: CACHE_LIFETIME_MS,
  dehydrateOptions: {
    // The default omits a query whose last refetch failed, which would erase the cache offline.
    shouldDehydrateQuery: (query) => query.state.data !== undefined,
  },
};
