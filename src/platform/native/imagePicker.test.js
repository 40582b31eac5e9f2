import { describeOnPlatform } from './testing/describeOnPlatform';
import { nativeModules } from './testing/nativeModules';
import { imagePicker } from './imagePicker';

const { launchCamera, launchImageLibrary } = nativeModules.ImagePicker;
const ASSET = { uri: 'file:///tmp/1.jpg', type: 'image/jpg', fileName: '写真.jpg', fileSize: 1024 };

function setResponse(launchMethod, response) {
  launchMethod.mockImplementationOnce((_options, callback) => callback(response));
}

test('returns a preview URI and a multipart file for a picked image', async () => {
  setResponse(launchImageLibrary, { assets: [ASSET] });

  const result = await imagePicker.pickFromLibrary({ selectionLimit: 1 });

  const uri = 'file:///cache/temporary-1.jpg';
  expect(result).toEqual({
    status: 'picked',
    images: [{ uri, file: { uri, type: 'image/jpg', name: 'photo' } }],
  });
});

test('deletes the file of a picked image', async () => {
  setResponse(launchImageLibrary, { assets: [ASSET] });
  const { images } = await imagePicker.pickFromLibrary({ selectionLimit: 1 });

  await imagePicker.deleteImage(images[0]);

  expect(nativeModules.FileAccess.unlink).toHaveBeenCalledWith(images[0].uri);
});

test('asks the library for downsized photos up to the selection limit', async () => {
  setResponse(launchImageLibrary, { assets: [ASSET] });

  await imagePicker.pickFromLibrary({ selectionLimit: 4 });

  const [options] = launchImageLibrary.mock.lastCall;
  expect(options).toMatchObject({ maxWidth: 2048, maxHeight: 2048, selectionLimit: 4 });
});

test('enforces the selection limit when the system picker ignores it', async () => {
  setResponse(launchImageLibrary, { assets: [ASSET, ASSET, ASSET] });

  const { images } = await imagePicker.pickFromLibrary({ selectionLimit: 2 });

  expect(images).toHaveLength(2);
});

test('opens the requested camera without saving to the photo library', async () => {
  setResponse(launchCamera, { assets: [ASSET] });

  await imagePicker.takePhoto({ cameraType: 'front' });

  const [options] = launchCamera.mock.lastCall;
  expect(options).toMatchObject({ cameraType: 'front', saveToPhotos: false });
});

test.each([
  [{ didCancel: true }, 'canceled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
])('maps the response %j to the status %s', async (response, status) => {
  setResponse(launchCamera, response);

  const result = await imagePicker.takePhoto({ cameraType: 'back' });

  expect(result).toEqual({ status, images: [] });
});

test('rejects with the cause of any other error', async () => {
  setResponse(launchCamera, { errorCode: 'others', errorMessage: 'Activity error' });

  await expect(imagePicker.takePhoto({ cameraType: 'back' })).rejects.toThrow('Activity error');
});

test('rejects an asset whose file could not be loaded', async () => {
  setResponse(launchImageLibrary, { assets: [{ ...ASSET, fileSize: undefined }] });

  await expect(imagePicker.pickFromLibrary({ selectionLimit: 1 })).rejects.toThrow('empty file');
});

describeOnPlatform('ios', () => {
  test('reports a refused camera permission instead of opening the camera', async () => {
    nativeModules.RNPermissions.request.mockResolvedValueOnce('blocked');

    const { status } = await imagePicker.takePhoto({ cameraType: 'back' });

    expect(status).toBe('permission_denied');
    expect(launchCamera).not.toHaveBeenCalled();
  });
});

describeOnPlatform('android', () => {
  test('requests no permission for the camera', async () => {
    setResponse(launchCamera, { assets: [ASSET] });

    await imagePicker.takePhoto({ cameraType: 'back' });

    expect(nativeModules.RNPermissions.request).not.toHaveBeenCalled();
  });
});
