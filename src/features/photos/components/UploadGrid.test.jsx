import { screen } from '@testing-library/react-native';

import { fakeApi, pressButton, renderScreen } from '../../../testing';
import { acceptUploads, buildPickedImage, pickLibraryImages } from '../testing';
import { usePhotoUploads } from '../usePhotoUploads';
import { UploadGrid } from './UploadGrid';

function PostPhotos() {
  return <UploadGrid uploads={usePhotoUploads({ uploadType: 'post' })} limit={4} />;
}

describe.each([
  {
    notice: 'Camera access is off',
    refused: { method: 'takePhoto', label: 'Take a photo' },
    other: { method: 'pickFromLibrary', label: 'Choose from library' },
  },
  {
    notice: 'Photo access is off',
    refused: { method: 'pickFromLibrary', label: 'Choose from library' },
    other: { method: 'takePhoto', label: 'Take a photo' },
  },
])('without the permission for $refused.method', ({ notice, refused, other }) => {
  async function openRefusedSource() {
    const view = await renderScreen(PostPhotos);
    view.platform.imagePicker[refused.method].mockResolvedValue({ status: 'permission_denied' });
    await pressButton(view.user, 'Add photos');
    await pressButton(view.user, refused.label);
    return view;
  }

  test('shows a notice that opens the system settings', async () => {
    const view = await openRefusedSource();

    await pressButton(view.user, 'Open Settings');

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(view.platform.openSystemSettings).toHaveBeenCalled();
  });

  test('adds a photo from the other source', async () => {
    acceptUploads();
    const view = await openRefusedSource();
    view.platform.imagePicker[other.method].mockResolvedValue({
      status: 'picked',
      images: [buildPickedImage()],
    });

    await pressButton(view.user, other.label);

    expect(await screen.findByRole('img', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});

test('explains a photo that the picker cannot open', async () => {
  const view = await renderScreen(PostPhotos);
  view.platform.imagePicker.pickFromLibrary.mockRejectedValue(new Error('empty file'));

  await pressButton(view.user, 'Add photos');
  await pressButton(view.user, 'Choose from library');

  expect(await screen.findByText(/We couldn’t open that photo/)).toBeOnTheScreen();
});

test('limits the selection to the remaining count', async () => {
  acceptUploads();
  const view = await renderScreen(PostPhotos);
  await pickLibraryImages(view, { imageCount: 3 });

  await pickLibraryImages(view);

  expect(view.platform.imagePicker.pickFromLibrary).toHaveBeenLastCalledWith({ selectionLimit: 1 });
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('shows progress during an upload', async () => {
  fakeApi.on('POST /media', () => new Promise(() => {}));
  const view = await renderScreen(PostPhotos);

  await pickLibraryImages(view);

  expect(await screen.findByRole('progressbar', { name: 'Uploading: Photo 1' })).toBeOnTheScreen();
});

test('shows the cause of a failed upload until a retry succeeds', async () => {
  fakeApi.failOn('POST /media', 503, 'storage_unavailable');
  const view = await renderScreen(PostPhotos);
  await pickLibraryImages(view);
  expect(await screen.findByRole('alert')).toHaveTextContent(/We can’t store photos/);
  const uploadedKeys = acceptUploads();

  await pressButton(view.user, 'Retry upload: Photo 1');

  expect(uploadedKeys).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('offers no retry for a file that is not an image', async () => {
  fakeApi.failOn('POST /media', 422, 'unsupported_image');
  const view = await renderScreen(PostPhotos);

  await pickLibraryImages(view);

  expect(await screen.findByRole('alert')).toHaveTextContent(/We can’t read this file/);
  expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
});

test('names the size limit for a file that exceeds it', async () => {
  fakeApi.failOn('POST /media', 413);
  const view = await renderScreen(PostPhotos);

  await pickLibraryImages(view);

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 25 MB/);
});

test('removes a photo and deletes its temporary file', async () => {
  acceptUploads();
  const view = await renderScreen(PostPhotos);
  const images = await pickLibraryImages(view, { imageCount: 2 });

  await pressButton(view.user, 'Remove photo 1');

  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  expect(view.platform.imagePicker.deleteImage.mock.calls).toEqual([[images[0]]]);
});
