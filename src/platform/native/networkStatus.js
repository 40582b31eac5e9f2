import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';

const REQUEST_TIMEOUT_MS = 10_000;
const ONLINE_POLL_INTERVAL_MS = 60_000;
const OFFLINE_POLL_INTERVAL_MS = 5_000;

/**
 * NetInfo only signals when to check. Its own reachability test is off because, on Android, each
 * native update overwrites the test's result with the system's, which ignores our server.
 *
 * @param {string} apiUrl
 * @returns {import('../types').NetworkStatus}
 */
export function createNetworkStatus(apiUrl) {
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      const poller = createHealthPoller(`${apiUrl}/health`, listener);
      const unsubscribeFromNetInfo = NetInfo.addEventListener(poller.checkHealth);
      // iOS delivers no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          poller.checkHealth();
        }
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
        poller.stopPolling();
      };
    },

    async refreshStatus() {
      await NetInfo.refresh();
    },
  };
}

function createHealthPoller(healthUrl, listener) {
  let abortController = null;
  let timeoutId = null;
  let wasOnline = null;

  function stopPolling() {
    abortController?.abort();
    clearTimeout(timeoutId);
  }

  async function checkHealth() {
    stopPolling();
    abortController = new AbortController();
    const { signal } = abortController;

    const isOnline = await isReachable(healthUrl, signal);
    if (signal.aborted) {
      return;
    }
    const interval = isOnline ? ONLINE_POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS;
    timeoutId = setTimeout(checkHealth, interval);
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  }

  return { checkHealth, stopPolling };
}

async function isReachable(url, signal) {
  try {
    await axios.get(url, { signal, timeout: REQUEST_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}
