import { Image, TextInput } from 'react-native';

import { unavailableBilling, unavailablePush } from '../platform/unavailableServices';
import { fakeNetwork } from './fakeNetwork';

/** Pick a value with `fireEvent.changeText(screen.getByTestId('date-time-picker'), value)`. */
function DateTimePicker({ value, onChange, onClose }) {
  function confirmValue(pickedValue) {
    onChange(pickedValue);
    onClose();
  }

  return <TextInput testID="date-time-picker" value={value} onChangeText={confirmValue} />;
}

function CachedImage({ uri, ...props }) {
  return <Image source={{ uri }} {...props} />;
}

function buildTokenStorage() {
  let storedTokens = null;
  return {
    loadTokens: jest.fn(async () => storedTokens),
    saveTokens: jest.fn(async (tokens) => {
      storedTokens = tokens;
    }),
    clearTokens: jest.fn(async () => {
      storedTokens = null;
    }),
  };
}

function buildAsyncMock(result) {
  return jest.fn(async () => result);
}

/** @returns {import('../platform/types').Platform} Adapters whose methods are Jest mocks. */
export function buildPlatform(overrides) {
  const canceledPick = { status: 'canceled', images: [] };
  return {
    config: { apiUrl: 'http://localhost', supportEmail: 'support@example.com', version: '1.0.0' },
    tokenStorage: buildTokenStorage(),
    imagePicker: {
      takePhoto: buildAsyncMock(canceledPick),
      pickFromLibrary: buildAsyncMock(canceledPick),
      deleteImage: buildAsyncMock(),
    },
    openSystemSettings: buildAsyncMock(),
    DateTimePicker,
    CachedImage,
    imageCache: { preloadImages: jest.fn(), clearImages: buildAsyncMock() },
    localNotifications: {
      displayNotification: buildAsyncMock(),
      onPress: jest.fn(() => () => {}),
      clearNotifications: buildAsyncMock(),
    },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    networkStatus: { onChange: fakeNetwork.onChange, refreshStatus: buildAsyncMock() },
    getDeviceLanguages: () => ['en'],
    haptics: { triggerFeedback: jest.fn() },
    sharing: { shareText: buildAsyncMock(), shareJsonFile: buildAsyncMock() },
    billing: unavailableBilling,
    push: unavailablePush,
    ...overrides,
  };
}
