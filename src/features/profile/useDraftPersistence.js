import { useEffect } from 'react';

import { useSetupDraftStore } from './store';

/** Copies each change of `form`, and the uploaded ones among `photos`, to the setup draft. */
export function useDraftPersistence({ subscribe }, photos) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => useSetupDraftStore.setState({ values }),
      }),
    [subscribe],
  );

  useEffect(() => {
    const uploadedPhotos = photos
      .filter(({ status }) => status === 'uploaded')
      .map(({ key, thumbnailUrl }) => ({ key, thumbnailUrl }));
    useSetupDraftStore.setState({ photos: uploadedPhotos });
  }, [photos]);
}
