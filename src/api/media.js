import { httpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('../platform/types').PickedImage} image
 * @param {Schemas['UploadType']} uploadType
 * @param {Pick<import('axios').AxiosRequestConfig, 'signal' | 'onUploadProgress'>} config
 * @returns {Promise<Schemas['OwnPhoto']>}
 */
export function createUpload(image, uploadType, config) {
  const formData = new FormData();
  formData.append('uploadType', uploadType);
  formData.append('file', image.file);
  return httpClient.postForm('/media', formData, config);
}
