import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { buildPage } from '../testing/factories';
import { persistOptions } from './queryPersistence';

async function saveAndRestore(queryClient) {
  const restoredClient = new QueryClient();
  await persistQueryClientSave({ ...persistOptions, queryClient });
  await persistQueryClientRestore({ ...persistOptions, queryClient: restoredClient });
  return restoredClient;
}

test('stores the first two pages of a list', async () => {
  const queryClient = new QueryClient();
  const pages = [buildPage(['a']), buildPage(['b']), buildPage(['c'])];
  queryClient.setQueryData(['posts'], { pages, pageParams: [null, 'b', 'c'] });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['posts'])).toEqual({
    pages: pages.slice(0, 2),
    pageParams: [null, 'b'],
  });
});

test('drops the oldest queries of only the resource that exceeds its size limit', async () => {
  const queryClient = new QueryClient();
  const largeData = 'x'.repeat(100_000);
  queryClient.setQueryData(['me'], 'account', { updatedAt: 1 });
  for (const updatedAt of [2, 3, 4]) {
    queryClient.setQueryData(['profiles', updatedAt], largeData, { updatedAt });
  }

  const restoredClient = await saveAndRestore(queryClient);

  const restoredKeys = restoredClient.getQueriesData({}).map(([queryKey]) => queryKey);
  expect(restoredKeys).toEqual([['profiles', 4], ['profiles', 3], ['me']]);
});
