import { useCallback } from 'react';

import { usePlatform } from '../../platform';

/** Return a function that resolves a photo URL, which the server sends relative to the API. */
export function usePhotoUri() {
  const { apiUrl } = usePlatform().config;
  return useCallback((url) => `${apiUrl}${url}`, [apiUrl]);
}
