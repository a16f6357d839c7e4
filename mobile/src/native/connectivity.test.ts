import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(() => jest.fn()),
  configure: jest.fn(),
  refresh: jest.fn(async () => undefined),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('the state is read again on return to the foreground', () => {
  connectivity.subscribe(jest.fn());
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
