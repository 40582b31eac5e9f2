// This module imports nothing from React Native, so that it also runs in Node.
import { emitWithAck, onSocketEvent, reconnectSocket } from '../../api/socketClient';
import { generateUuid } from '../../utils/uuid';

const RETRY_DELAY_MS = 3_000;
// Each expiry of the access token causes a reconnection, which must not appear as a failure.
const RECONNECTION_GRACE_PERIOD_MS = 3_000;

/**
 * @typedef {object} UnsentMessage
 * @property {string} clientId Makes a resend idempotent.
 * @property {string} matchId
 * @property {string} senderId
 * @property {string} body
 * @property {string | null} refusal The server's reason. Only `retry` resends a refused message.
 */

/**
 * Restores the unsent messages of `userId`, and sends them one at a time, in order. A message is
 * in `storage` from before its first attempt until its acknowledgement.
 *
 * @param {object} options
 * @param {string} options.userId
 * @param {import('@react-native-async-storage/async-storage').AsyncStorage} options.storage
 * @param {(change: {messages?: UnsentMessage[], isWaiting?: boolean}) => void} options.onChange
 *   `isWaiting` is true from a failed attempt until the next attempt.
 * @param {(acknowledgement: object) => void} options.onAcknowledge Receives `{message}` or a refusal.
 * @param {(error: Error) => void} options.onError Receives the storage errors that no caller awaits.
 */
export function openOutbox({ userId, storage, onChange, onAcknowledge, onError }) {
  const storageKey = `outbox:${userId}`;
  let nextMessage;
  let isOpen = true;
  let timer;
  let lastUpdate = Promise.resolve();
  let lastFlush = Promise.resolve();

  function publishChange(change) {
    if (isOpen) {
      onChange(change);
    }
  }

  async function writeMessages(updater) {
    const messages = updater(JSON.parse((await storage.getItem(storageKey)) ?? '[]'));
    if (messages.length > 0) {
      await storage.setItem(storageKey, JSON.stringify(messages));
    } else {
      await storage.removeItem(storageKey);
    }
    nextMessage = messages.find((message) => !message.refusal);
    publishChange({ messages });
  }

  /** Applies `updater` to the stored messages after every earlier update has settled. */
  function updateMessages(updater) {
    const write = () => writeMessages(updater);
    lastUpdate = lastUpdate.then(write, write);
    return lastUpdate;
  }

  function removeMessage(clientId) {
    return updateMessages((messages) =>
      messages.filter((message) => message.clientId !== clientId),
    );
  }

  function setRefusal(clientId, refusal) {
    return updateMessages((messages) =>
      messages.map((message) =>
        message.clientId === clientId ? { ...message, refusal } : message,
      ),
    );
  }

  /** @returns {Promise<boolean>} False if the server asks for a later attempt. */
  async function sendMessage({ matchId, body, clientId }) {
    const acknowledgement = await emitWithAck('message:send', { matchId, body, clientId });
    const { error, reason } = acknowledgement;
    if (error === 'temporary_failure') {
      return false;
    }
    onAcknowledge(acknowledgement);
    // Without a match, no conversation exists in which to show a refusal.
    if (!error || reason === 'match_not_found') {
      await removeMessage(clientId);
    } else {
      await setRefusal(clientId, reason ?? error);
    }
    return true;
  }

  function scheduleRetry() {
    publishChange({ isWaiting: true });
    timer = setTimeout(flushMessages, RETRY_DELAY_MS);
  }

  async function sendQueuedMessages() {
    clearTimeout(timer);
    publishChange({ isWaiting: false });
    while (isOpen && nextMessage) {
      if (!(await sendMessage(nextMessage))) {
        scheduleRetry();
        return;
      }
    }
  }

  function handleSendError(error) {
    if (error.isConnectionError) {
      // The next `connect` event resumes sending.
      timer = setTimeout(() => publishChange({ isWaiting: true }), RECONNECTION_GRACE_PERIOD_MS);
    } else {
      onError(error);
      scheduleRetry();
    }
  }

  function flushMessages() {
    lastFlush = lastFlush.then(sendQueuedMessages).catch(handleSendError);
  }

  const unsubscribe = onSocketEvent('connect', flushMessages);
  updateMessages((messages) => messages).then(flushMessages, onError);

  return {
    /** Resolves when the message is in storage. */
    async enqueue(matchId, body) {
      const message = { clientId: generateUuid(), matchId, senderId: userId, body, refusal: null };
      await updateMessages((messages) => [...messages, message]);
      flushMessages();
    },

    async retry(clientId) {
      await setRefusal(clientId, null);
      reconnectSocket();
      flushMessages();
    },

    discard: removeMessage,

    discardMatch: (matchId) =>
      updateMessages((messages) => messages.filter((message) => message.matchId !== matchId)),

    discardAll: () => updateMessages(() => []),

    /** Stops sending. The messages stay in storage. */
    close() {
      isOpen = false;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
