// The image picker copies each photo into a temporary directory and never deletes it. A copy can be
// an ID document, so the app renames each one, to find it again even after a crash.
import { Dirs, FileSystem, Util } from 'react-native-file-access';

const FILE_NAME_PREFIX = 'picked-';

/** Moves the image picker's copy at `uri`, and returns its new URI. */
export async function movePickedFile(uri) {
  const path = `${Dirs.CacheDir}/${FILE_NAME_PREFIX}${Util.basename(uri)}`;
  await FileSystem.mv(uri, path);
  return `file://${path}`;
}

export function deletePickedFile(uri) {
  return FileSystem.unlink(uri);
}

/** Deletes the files of forms that were still open when the app last ended. */
export async function deleteAbandonedFiles() {
  const fileNames = await FileSystem.ls(Dirs.CacheDir);
  await Promise.all(
    fileNames
      .filter((fileName) => fileName.startsWith(FILE_NAME_PREFIX))
      .map((fileName) => FileSystem.unlink(`${Dirs.CacheDir}/${fileName}`)),
  );
}
