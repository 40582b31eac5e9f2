import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { axiosInstance } from '../api/httpClient';
import { useConnectivityStore } from '../store/connectivityStore';
import { endSession, useSessionStore } from '../store/sessionStore';
import { appStorage } from '../store/storage';
import { fakeApi, handleRequest } from './fakeApi';
import { fakeNetwork } from './fakeNetwork';
import { fakeSocket } from './fakeSocket';

jest.mock('socket.io-client', () => ({ io: require('./fakeSocket').createClientSocket }));

axiosInstance.defaults.adapter = handleRequest;

// The query cache notifies components from a timer, which can fire between a test's steps.
notifyManager.setNotifyFunction((notify) => act(notify));

// The query cache's garbage collection timers would otherwise keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  await endSession('voluntary');
  await appStorage.clear();
  useSessionStore.setState({ status: 'restoring', signOutReason: null });
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  fakeApi.reset();
  fakeNetwork.reset();
  fakeSocket.reset();
});
