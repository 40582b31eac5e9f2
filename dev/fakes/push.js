import { axiosInstance, httpClient } from '../../src/api/httpClient';
import { onSocketEvent } from '../../src/api/socketClient';
import { appStorage } from '../../src/store/storage';
import { generateUuid } from '../../src/utils/uuid';

const TOKEN_KEY = 'fakePushToken';
const POLL_INTERVAL_MS = 3_000;

/** Like a real token, it identifies the installation and outlasts a sign-out. */
async function loadOrCreateToken() {
  const token = (await appStorage.getItem(TOKEN_KEY)) ?? generateUuid();
  await appStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Not `httpClient`: a push service has no session, and its failure must not show the Offline bar. */
async function fetchMessages(token) {
  const response = await axiosInstance.get(`/dev/push/${token}`).catch(() => null);
  return response?.data ?? [];
}

/**
 * Creates a `Push` that polls the development server, which holds the messages of each token.
 *
 * @param {object} device
 * @param {() => Promise<boolean>} device.requestPermission
 * @param {() => Promise<boolean>} device.hasPermission
 */
export function createFakePush({ requestPermission, hasPermission }) {
  const listeners = new Set();
  let tokenPromise;

  async function getToken() {
    tokenPromise ??= loadOrCreateToken();
    return (await hasPermission()) ? tokenPromise : null;
  }

  async function deliverMessages() {
    const token = await getToken();
    const messages = token ? await fetchMessages(token) : [];
    for (const { title, body, data } of messages) {
      listeners.forEach((listener) => listener({ title, body, data }));
    }
  }

  return {
    isAvailable: true,
    requestPermission,
    getToken,

    onMessage(listener) {
      listeners.add(listener);
      const timer = setInterval(deliverMessages, POLL_INTERVAL_MS);
      // Android pauses the timers of an app in the background, but still delivers socket events.
      const unsubscribe = onSocketEvent('notification:new', deliverMessages);
      return () => {
        listeners.delete(listener);
        clearInterval(timer);
        unsubscribe();
      };
    },

    /** Sends a message to the tokens that the signed-in member has registered. */
    async sendTestMessage() {
      await httpClient.post('/dev/push/test-messages');
      await deliverMessages();
    },
  };
}
