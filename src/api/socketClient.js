import { io } from 'socket.io-client';

import { useConnectivityStore } from '../store/connectivityStore';
import { endSession, useSessionStore } from '../store/sessionStore';
import { ApiError } from './ApiError';
import { checkHealth, refreshTokens, REQUEST_TIMEOUT_MS } from './httpClient';

const REFUSAL_RETRY_DELAY_MS = 5_000;

// Subscriptions are kept apart from the socket, so that they outlast each connection.
const subscriptions = new Set();

/** @type {import('socket.io-client').Socket | null} */
let activeSocket = null;

function notifySubscribers(eventName, payload) {
  for (const subscription of [...subscriptions]) {
    if (subscription.eventName === eventName) {
      subscription.listener(payload);
    }
  }
}

/**
 * Calls `listener` with the payload of each server event named `eventName`. The name `connect`
 * stands for the first connection and every reconnection.
 *
 * @returns {() => void} Removes the listener.
 */
export function onSocketEvent(eventName, listener) {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

/**
 * Opens the signed-in member's socket and keeps it connected. Socket.IO reconnects after transport
 * failures only; a refused handshake and a disconnect by the server are handled here.
 *
 * @returns {() => void} Closes the socket.
 */
export function openSocket(apiUrl) {
  let handshakeToken;
  let refusalCount = 0;
  let retryTimer;

  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    auth: (sendCredentials) => {
      handshakeToken = useSessionStore.getState().tokens?.accessToken ?? '';
      sendCredentials({ token: handshakeToken });
    },
  });

  function scheduleConnect(delayMs) {
    clearTimeout(retryTimer);
    if (socket === activeSocket) {
      retryTimer = setTimeout(reconnectSocket, delayMs);
    }
  }

  async function handleRefusal(code) {
    refusalCount += 1;
    if (code === 'account_suspended') {
      await endSession('suspended');
      return;
    }
    try {
      if (code === 'invalid_token') {
        await refreshTokens(handshakeToken);
      }
      scheduleConnect(refusalCount === 1 ? 0 : REFUSAL_RETRY_DELAY_MS);
    } catch {
      scheduleConnect(REFUSAL_RETRY_DELAY_MS);
    }
  }

  socket.onAny(notifySubscribers);
  socket.on('connect', () => {
    refusalCount = 0;
    notifySubscribers('connect');
  });
  socket.on('connect_error', (error) => {
    if (!socket.active) {
      handleRefusal(error.message);
    } else if (useConnectivityStore.getState().isServerResponding) {
      // Some networks block only WebSockets, so an HTTP request decides whether the app is offline.
      checkHealth();
    }
  });
  socket.on('disconnect', (reason) => {
    // An emit after a missed heartbeat is buffered. Discarding it rejects its acknowledgement.
    socket.sendBuffer = [];
    if (reason === 'io server disconnect') {
      // The next handshake reports the cause: an expired token, a revocation or a suspension.
      scheduleConnect(0);
    }
  });

  activeSocket = socket;
  return () => {
    activeSocket = null;
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}

function restartConnection(socket) {
  socket.disconnect().connect();
}

/** Connects an open socket that is disconnected, without waiting for the reconnection delay. */
export function reconnectSocket() {
  if (activeSocket && !activeSocket.connected) {
    restartConnection(activeSocket);
  }
}

/**
 * Emits an event and resolves to the server's acknowledgement. Nothing is buffered: if the
 * connection is absent, silent or past its token's expiry, this rejects with a `network_error`,
 * and the caller may emit again at the next `connect` event.
 */
export async function emitWithAck(eventName, payload) {
  const socket = activeSocket;
  if (socket?.connected) {
    const acknowledgement = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(eventName, payload)
      .catch(() => null);
    if (acknowledgement && acknowledgement.reason !== 'invalid_token') {
      return acknowledgement;
    }
    if (socket.connected) {
      // A new handshake replaces a half-open connection and refreshes an expired token.
      restartConnection(socket);
    }
  }
  throw new ApiError({ code: 'network_error', detail: `Event ${eventName} was not acknowledged.` });
}
