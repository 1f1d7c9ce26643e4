import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({isConnected} as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('the reachability request is disabled', () => {
  createNetwork();
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
