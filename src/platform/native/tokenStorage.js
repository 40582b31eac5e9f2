import * as Keychain from 'react-native-keychain';

const SERVICE = 'jp.teeyori.app.tokens';

/** @type {import('../types').TokenStorage} */
export const tokenStorage = {
  async loadTokens() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? JSON.parse(credentials.password) : null;
  },

  async saveTokens(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      // A refresh can finish after the phone locks. The item never moves to another device.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearTokens() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
