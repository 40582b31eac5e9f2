import { useCallback } from 'react';

import { usePlatform } from '../../platform';

/** Return a function that resolves the server's relative photo URLs and leaves other URIs as they are. */
export function usePhotoUri() {
  const { apiUrl } = usePlatform().config;
  return useCallback((url) => (url.startsWith('/') ? `${apiUrl}${url}` : url), [apiUrl]);
}
