import { act, waitFor } from '@testing-library/react-native';

import { fakeNetwork } from './fakeNetwork';

let client = null;
let handlers = {};
let receivedEvents = [];

/** The part of a Socket.IO client socket that the app uses. */
class FakeClientSocket {
  connected = false;
  active = false;
  listeners = {};

  constructor(auth) {
    this.auth = auth;
  }

  on(eventName, listener) {
    this.listeners[eventName] = listener;
  }

  onAny(listener) {
    this.anyListener = listener;
  }

  connect() {
    this.active = true;
    Promise.resolve().then(() => this.auth((credentials) => this.completeHandshake(credentials)));
    return this;
  }

  completeHandshake(credentials) {
    if (!this.active || !fakeNetwork.isOnline) {
      return;
    }
    const refusalCode = handlers.handshake?.(credentials);
    if (refusalCode) {
      this.active = false;
      this.listeners.connect_error(new Error(refusalCode));
    } else {
      this.connected = true;
      this.listeners.connect();
    }
  }

  disconnect(reason = 'io client disconnect') {
    this.active = false;
    if (this.connected) {
      this.connected = false;
      this.listeners.disconnect(reason);
    }
    return this;
  }

  timeout() {
    return this;
  }

  async emitWithAck(eventName, payload) {
    receivedEvents.push({ eventName, payload });
    return handlers[eventName](payload);
  }
}

/** Replaces `io` of socket.io-client in every test. */
export function createClientSocket(_url, { auth }) {
  client = new FakeClientSocket(auth).connect();
  return client;
}

/** The server's end of the socket. */
export const fakeSocket = {
  /** Acknowledges `eventName` with the result of `handler`. If it throws, the emit times out. */
  on(eventName, handler) {
    handlers[eventName] = handler;
  },

  /** `handler` receives `{token}`, and returns an error code to refuse the connection. */
  onHandshake(handler) {
    handlers.handshake = handler;
  },

  getPayloads(eventName) {
    return receivedEvents
      .filter((event) => event.eventName === eventName)
      .map((event) => event.payload);
  },

  async waitForConnection() {
    await waitFor(() => expect(client?.connected).toBe(true));
  },

  async emit(eventName, payload) {
    await fakeSocket.waitForConnection();
    await act(async () => client.anyListener(eventName, payload));
  },

  /** Disconnects from the server's side, after which the app reconnects. */
  async disconnect() {
    await fakeSocket.waitForConnection();
    await act(async () => {
      client.disconnect('io server disconnect');
    });
  },

  reset() {
    client = null;
    handlers = {};
    receivedEvents = [];
  },
};
