import { nativeModules } from './testing/nativeModules';
import { tokenStorage } from './tokenStorage';

const keychain = nativeModules.RNKeychainManager;
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => {
  const items = new Map();
  keychain.setGenericPasswordForOptions.mockImplementation(async (options, username, password) => {
    items.set(options.service, { username, password });
  });
  keychain.getGenericPasswordForOptions.mockImplementation(
    async (options) => items.get(options.service) ?? false,
  );
  keychain.resetGenericPasswordForOptions.mockImplementation(async (options) =>
    items.delete(options.service),
  );
});

test('loads the saved tokens', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

test('loads null after the tokens are cleared', async () => {
  await tokenStorage.saveTokens(TOKENS);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeNull();
});

test('stores the tokens on this device only, without a biometric prompt', async () => {
  await tokenStorage.saveTokens(TOKENS);

  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain is inaccessible', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Decryption failed'));

  await expect(tokenStorage.loadTokens()).rejects.toThrow('Decryption failed');
});
