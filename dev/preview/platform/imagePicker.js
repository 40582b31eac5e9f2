import { useDeviceSettings } from '../deviceSettings';

function chooseFiles(selectionLimit) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,.heic,.heif';
    input.multiple = selectionLimit > 1;
    input.addEventListener('change', () => resolve([...input.files].slice(0, selectionLimit)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function pickImages(hasPermission, selectionLimit) {
  if (!hasPermission) {
    return { status: 'permission_denied', images: [] };
  }
  const files = await chooseFiles(selectionLimit);
  return {
    status: files.length > 0 ? 'picked' : 'canceled',
    images: files.map((file) => ({ uri: URL.createObjectURL(file), file })),
  };
}

/** @type {import('../../../src/platform/types').ImagePicker} */
export const imagePicker = {
  takePhoto: () => pickImages(useDeviceSettings.getState().hasCameraPermission, 1),
  pickFromLibrary: ({ selectionLimit }) =>
    pickImages(useDeviceSettings.getState().hasLibraryPermission, selectionLimit),
  deleteImage: async ({ uri }) => URL.revokeObjectURL(uri),
};
