import { pressButton } from './controls';
import { pickPhotos } from './device';

/** Presses the button `buttonName` and picks the files at `paths` from the photo library. */
export async function addLibraryPhotos(page, t, buttonName, ...paths) {
  await pressButton(page, buttonName);
  await pickPhotos(
    page.getByRole('button', { name: t('photos:sources.library.action') }),
    ...paths,
  );
}
