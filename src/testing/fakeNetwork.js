import { act } from '@testing-library/react-native';

const listeners = new Set();

/** The device's connection, shared by the fake API, the fake socket and the fake platform. */
export const fakeNetwork = {
  isOnline: true,

  async setOnline(isOnline) {
    fakeNetwork.isOnline = isOnline;
    await act(async () => listeners.forEach((listener) => listener(isOnline)));
  },

  onChange(listener) {
    listeners.add(listener);
    listener(fakeNetwork.isOnline);
    return () => {
      listeners.delete(listener);
    };
  },

  reset() {
    fakeNetwork.isOnline = true;
  },
};
