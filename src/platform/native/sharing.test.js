import { nativeModules } from './testing/nativeModules';
import { sharing } from './sharing';

const { FileAccess, RNShare } = nativeModules;

test('shares text', async () => {
  await sharing.shareText('Aya, Saturday 08:00');

  const [options] = RNShare.open.mock.lastCall;
  expect(options.message).toBe('Aya, Saturday 08:00');
});

test('resolves when the member dismisses the share sheet', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(sharing.shareText('Aya')).resolves.toBeUndefined();
});

test('shares a JSON file under its name from a temporary directory', async () => {
  await sharing.shareJsonFile({ fileName: 'teeyori.json', data: {} });

  // On iOS, the library converts `url` to `urls`.
  const [{ url, urls = [url] }] = RNShare.open.mock.lastCall;
  expect(urls).toEqual([expect.stringMatching(/^file:\/\/\/cache\/temporary-\d+\/teeyori\.json$/)]);
});

test('writes a JSON file as UTF-8', async () => {
  const data = { nickname: '𠮷田 🏌️‍♀️' };

  await sharing.shareJsonFile({ fileName: 'teeyori.json', data });

  const [, text, encoding] = FileAccess.writeFile.mock.lastCall;
  expect(JSON.parse(text)).toEqual(data);
  expect(encoding).toBe('utf8');
});
