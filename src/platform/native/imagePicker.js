import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { deletePickedFile, movePickedFile } from './temporaryFiles';

const IMAGE_OPTIONS = { mediaType: 'photo', maxWidth: 2048, maxHeight: 2048, quality: 0.8 };

const STATUS_BY_ERROR_CODE = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
};

/** @type {import('../types').ImagePicker} */
export const imagePicker = {
  async takePhoto({ cameraType }) {
    if (!(await requestCameraPermission())) {
      return { status: 'permission_denied', images: [] };
    }
    const options = { ...IMAGE_OPTIONS, cameraType, presentationStyle: 'fullScreen' };
    return parseResponse(await launchCamera(options));
  },

  async pickFromLibrary({ selectionLimit }) {
    const response = await launchImageLibrary({ ...IMAGE_OPTIONS, selectionLimit });
    const { status, images } = await parseResponse(response);
    // Android without the system photo picker opens a file browser, which ignores the limit.
    return { status, images: images.slice(0, selectionLimit) };
  },

  deleteImage: ({ uri }) => deletePickedFile(uri),
};

/**
 * On iOS, `launchCamera` does not check the permission: after a refusal it shows a black viewfinder.
 * On Android it starts the system camera app, which needs no permission.
 */
async function requestCameraPermission() {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

async function parseResponse({ assets, didCancel, errorCode, errorMessage }) {
  if (didCancel) {
    return { status: 'canceled', images: [] };
  }
  if (errorCode in STATUS_BY_ERROR_CODE) {
    return { status: STATUS_BY_ERROR_CODE[errorCode], images: [] };
  }
  if (errorCode) {
    throw new Error(`Image picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }
  return { status: 'picked', images: await Promise.all(assets.map(createPickedImage)) };
}

async function createPickedImage({ uri: temporaryUri, type, fileSize }) {
  // iOS returns an asset without a file when it cannot download the photo from iCloud.
  if (!fileSize) {
    throw new Error(`Image picker returned an empty file: uri=${temporaryUri}`);
  }
  const uri = await movePickedFile(temporaryUri);
  return { uri, file: { uri, type, name: 'photo' } };
}
