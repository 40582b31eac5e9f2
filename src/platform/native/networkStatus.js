import NetInfo from '@react-native-community/netinfo';

/** @returns {import('../types').NetworkStatus} */
export function createNetworkStatus() {
  // NetInfo would otherwise poll a Google URL. The app checks the API's `/health` route itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      // `isConnected` is null while the connection type is unknown.
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },

    async refreshStatus() {
      await NetInfo.refresh();
    },
  };
}
