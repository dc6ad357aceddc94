import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { networkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(emitState => emitState({ isConnected }));

  networkStatus.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the status is read again when the app returns to the foreground', () => {
  networkStatus.subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
