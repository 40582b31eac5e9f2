import { DeviceEventEmitter } from 'react-native';

import { nativeModules } from './testing/nativeModules';
import { createNetworkStatus } from './networkStatus';

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'cellular', isConnected: true }, true],
  [{ type: 'unknown', isConnected: null }, true],
])('reports the state %j as hasNetwork=%s', (state, hasNetwork) => {
  const listener = jest.fn();
  createNetworkStatus().onChange(listener);

  emitNetworkState(state);

  expect(listener).toHaveBeenLastCalledWith(hasNetwork);
});

test('reports a missed change on refresh', async () => {
  const listener = jest.fn();
  const networkStatus = createNetworkStatus();
  await networkStatus.refreshStatus();
  networkStatus.onChange(listener);
  const offlineState = { type: 'none', isConnected: false };
  nativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(offlineState);

  await networkStatus.refreshStatus();

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('sends no reachability request to a third party', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });

  await createNetworkStatus().refreshStatus();

  expect(fetchSpy).not.toHaveBeenCalled();
});
