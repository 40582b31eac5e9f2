import { useEffect, useState } from 'react';

import { createUpload } from '../../api/media';
import { usePlatform } from '../../platform';
import { generateUuid } from '../../utils/uuid';

/**
 * @typedef {object} PhotoUpload
 * @property {string} id
 * @property {'uploading' | 'uploaded' | 'failed'} status
 * @property {import('../../platform/types').PickedImage} [image] Absent in an initial photo.
 * @property {number} [progress] From 0 to 1, while uploading.
 * @property {string} [key] Once uploaded.
 * @property {string} [thumbnailUrl] Once uploaded.
 * @property {import('../../api/ApiError').ApiError} [error] After a failure.
 */

function buildUploadedPhoto({ key, thumbnailUrl }) {
  return { id: key, status: 'uploaded', key, thumbnailUrl };
}

/**
 * Holds the ordered photos of a form, and uploads each as soon as it is added. Removing a photo, or
 * unmounting, aborts its upload and deletes its temporary file.
 *
 * @param {object} options
 * @param {'profile' | 'post' | 'document' | 'selfie'} options.uploadType
 * @param {{key: string, thumbnailUrl: string}[]} [options.initialPhotos] Already on the server.
 */
export function usePhotoUploads({ uploadType, initialPhotos = [] }) {
  const { imagePicker } = usePlatform();
  const [photos, setPhotos] = useState(() => initialPhotos.map(buildUploadedPhoto));
  const [cleanupsById] = useState(() => new Map());

  useEffect(() => () => cleanupsById.forEach((cleanup) => cleanup()), [cleanupsById]);

  function updatePhoto(id, changes) {
    setPhotos((current) =>
      current.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
    );
  }

  async function uploadPhoto({ id, image }) {
    const abortController = new AbortController();
    cleanupsById.set(id, () => {
      abortController.abort();
      imagePicker.deleteImage(image);
    });
    try {
      const { key, thumbnailUrl } = await createUpload(image, uploadType, {
        signal: abortController.signal,
        onUploadProgress: ({ progress = 0 }) => updatePhoto(id, { progress }),
      });
      updatePhoto(id, { status: 'uploaded', key, thumbnailUrl });
    } catch (error) {
      updatePhoto(id, { status: 'failed', error });
    }
  }

  function addImage(image) {
    const photo = { id: generateUuid(), status: 'uploading', progress: 0, image };
    setPhotos((current) => [...current, photo]);
    uploadPhoto(photo);
  }

  function retryUpload(photo) {
    updatePhoto(photo.id, { status: 'uploading', progress: 0 });
    uploadPhoto(photo);
  }

  function discardPhoto({ id }) {
    cleanupsById.get(id)?.();
    cleanupsById.delete(id);
    setPhotos((current) => current.filter((photo) => photo.id !== id));
  }

  function moveToFront({ id }) {
    setPhotos((current) => [
      ...current.filter((photo) => photo.id === id),
      ...current.filter((photo) => photo.id !== id),
    ]);
  }

  return {
    /** @type {PhotoUpload[]} */
    photos,
    isUploading: photos.some(({ status }) => status === 'uploading'),
    /** Whether there is at least one photo and every photo has its `key`. */
    isComplete: photos.length > 0 && photos.every(({ status }) => status === 'uploaded'),
    addImage,
    retryUpload,
    discardPhoto,
    moveToFront,
  };
}
