import { NativeModules } from 'react-native';

const createEventMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

/**
 * Mocks of the libraries' compiled modules, so that tests run each library's real JavaScript.
 * Import this file before an adapter: the libraries look up their module when they are loaded.
 */
export const nativeModules = {
  FastImageViewModule: {
    preload: jest.fn(),
    clearMemoryCache: jest.fn(async () => null),
    clearDiskCache: jest.fn(async () => null),
  },
  FileAccess: {
    getConstants: () => ({ CacheDir: '/cache' }),
    ls: jest.fn(async () => []),
    mkdir: jest.fn(async (path) => path),
    mv: jest.fn(async () => null),
    unlink: jest.fn(async () => null),
    writeFile: jest.fn(async () => null),
  },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  NotifeeApiModule: {
    ...createEventMethods(),
    ANDROID_API_LEVEL: 36,
    cancelDisplayedNotifications: jest.fn(async () => null),
    createChannel: jest.fn(async () => null),
    displayNotification: jest.fn(async () => null),
    getInitialNotification: jest.fn(async () => null),
  },
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn(async () => true) },
  RNCNetInfo: {
    ...createEventMethods(),
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
  },
  RNCTimePicker: { open: jest.fn(), dismiss: jest.fn(async () => true) },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => false),
    resetGenericPasswordForOptions: jest.fn(async () => true),
    setGenericPasswordForOptions: jest.fn(async ({ service }) => ({ service })),
  },
  RNLocalize: { getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-US' }]) },
  RNPermissions: { request: jest.fn(async () => 'granted') },
  RNSentry: {
    captureEnvelope: jest.fn(async () => true),
    disableNativeFramesTracking: jest.fn(),
    fetchModules: jest.fn(async () => null),
    fetchNativeDeviceContexts: jest.fn(async () => null),
    fetchNativeRelease: jest.fn(async () => ({ id: 'jp.teeyori.app', version: '1', build: '1' })),
    fetchNativeSdkInfo: jest.fn(async () => null),
    initNativeSdk: jest.fn(async () => true),
    setUser: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: jest.fn(async () => false),
    open: jest.fn(async () => ({ success: true, message: '' })),
  },
};

Object.assign(NativeModules, nativeModules);

beforeEach(() => {
  jest.clearAllMocks();
});
