import { useEffect } from 'react';

/**
 * Copies each change of a react-hook-form form to `values` of `draftStore`, and the uploaded ones
 * among `photos` to its `photos`. Android can end the app while the camera is open.
 */
export function useDraftPersistence(draftStore, { subscribe }, photos) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => draftStore.setState({ values }),
      }),
    [draftStore, subscribe],
  );

  useEffect(() => {
    const uploadedPhotos = photos
      .filter(({ status }) => status === 'uploaded')
      .map(({ key, thumbnailUrl }) => ({ key, thumbnailUrl }));
    draftStore.setState({ photos: uploadedPhotos });
  }, [draftStore, photos]);
}
