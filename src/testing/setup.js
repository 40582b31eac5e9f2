import { notifyManager } from '@tanstack/react-query';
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

// The query cache notifies components from a timer. act() completes the resulting renders and
// effects at once, so that no assertion runs between them.
notifyManager.setNotifyFunction((notify) => act(notify));

// Jest leaves timers running after a test file. A sheet's closing timer would then fail the next
// file, and the query cache's garbage collection timers would keep the process alive.
const timers = [];
const startTimer = global.setTimeout;
global.setTimeout = (...timerArguments) => {
  const timer = startTimer(...timerArguments);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

beforeEach(async () => {
  await endSession('voluntary');
  await appStorage.clear();
  useSessionStore.setState({ status: 'restoring', signOutReason: null });
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  fakeApi.reset();
  fakeNetwork.reset();
  fakeSocket.reset();
});
