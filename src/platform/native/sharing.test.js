import { nativeModules } from './testing/nativeModules';
import { sharing } from './sharing';

const { RNShare } = nativeModules;

test('shares text', async () => {
  await sharing.shareText('Aya, Saturday 08:00');

  const [options] = RNShare.open.mock.lastCall;
  expect(options.message).toBe('Aya, Saturday 08:00');
});

test('resolves when the member dismisses the share sheet', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(sharing.shareText('Aya')).resolves.toBeUndefined();
});

test('writes a JSON file under its name in internal storage', async () => {
  await sharing.shareJsonFile({ fileName: 'teeyori.json', data: {} });

  const [options] = RNShare.open.mock.lastCall;
  expect(options).toMatchObject({ filenames: ['teeyori.json'], useInternalStorage: true });
});

test('encodes a JSON file as UTF-8', async () => {
  const data = { nickname: '𠮷田 🏌️‍♀️' };

  await sharing.shareJsonFile({ fileName: 'teeyori.json', data });

  const [options] = RNShare.open.mock.lastCall;
  const base64 = options.urls[0].replace('data:application/json;base64,', '');
  expect(JSON.parse(Buffer.from(base64, 'base64').toString())).toEqual(data);
});
