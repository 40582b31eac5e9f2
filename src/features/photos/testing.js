import { buildId, buildPhoto, fakeApi, pressButton } from '../../testing';

export function buildPickedImage() {
  const uri = `file:///cache/${buildId()}.jpg`;
  return { uri, file: uri };
}

/** Answers every upload, and returns the array to which the key of each is appended. */
export function acceptUploads() {
  const keys = [];
  fakeApi.on('POST /media', () => {
    const photo = buildPhoto();
    keys.push(photo.key);
    return photo;
  });
  return keys;
}

/** Presses the button `buttonName`, picks `imageCount` images from the library and returns them. */
export async function pickLibraryImages(
  { user, platform },
  { buttonName = 'Add photos', imageCount = 1 } = {},
) {
  const images = Array.from({ length: imageCount }, buildPickedImage);
  platform.imagePicker.pickFromLibrary.mockResolvedValueOnce({ status: 'picked', images });
  await pressButton(user, buttonName);
  await pressButton(user, 'Choose from library');
  return images;
}
