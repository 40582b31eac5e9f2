// A picked photo can be an ID document, and an export holds the member's messages. The libraries
// never delete their copies, so the app gives each a name by which the next launch finds it.
import { Dirs, FileSystem, Util } from 'react-native-file-access';

const NAME_PREFIX = 'temporary-';

function getTemporaryPath(name) {
  return `${Dirs.CacheDir}/${NAME_PREFIX}${name}`;
}

/** Moves the image picker's copy at `uri`, and returns its new URI. */
export async function movePickedFile(uri) {
  const path = getTemporaryPath(Util.basename(uri));
  await FileSystem.mv(uri, path);
  return `file://${path}`;
}

export function deletePickedFile(uri) {
  return FileSystem.unlink(uri);
}

/** Returns the URI of a new file. Its directory has the prefix, because other apps show `fileName`. */
export async function writeTemporaryFile(fileName, text) {
  const directory = getTemporaryPath(Date.now());
  await FileSystem.mkdir(directory);
  await FileSystem.writeFile(`${directory}/${fileName}`, text);
  return `file://${directory}/${fileName}`;
}

/** Deletes the temporary files and directories of earlier launches. */
export async function deleteAbandonedFiles() {
  const names = await FileSystem.ls(Dirs.CacheDir);
  await Promise.all(
    names
      .filter((name) => name.startsWith(NAME_PREFIX))
      .map((name) => FileSystem.unlink(`${Dirs.CacheDir}/${name}`)),
  );
}
