import { useDeviceSettings } from '../deviceSettings';

function chooseFiles(selectionLimit) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic,.heif';
  input.multiple = selectionLimit > 1;
  input.hidden = true;
  // A detached input can be garbage-collected, with its listeners, before the files are chosen.
  document.body.append(input);

  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files].slice(0, selectionLimit)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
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
