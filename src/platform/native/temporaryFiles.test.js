import { nativeModules } from './testing/nativeModules';
import { deleteAbandonedFiles, movePickedFile } from './temporaryFiles';

const { ls, mv, unlink } = nativeModules.FileAccess;

test("moves the picker's copy to the cache directory", async () => {
  const uri = await movePickedFile('file:///tmp/1.jpg');

  expect(mv).toHaveBeenCalledWith('file:///tmp/1.jpg', '/cache/temporary-1.jpg');
  expect(uri).toBe('file:///cache/temporary-1.jpg');
});

test('deletes abandoned temporary files and no other cached file', async () => {
  ls.mockResolvedValueOnce(['http-cache', 'temporary-1.jpg']);

  await deleteAbandonedFiles();

  expect(unlink.mock.calls).toEqual([['/cache/temporary-1.jpg']]);
});
