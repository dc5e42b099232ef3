import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkService } from './networkService';

test('the third-party reachability test is off before any listener exists', () => {
  createNetworkService();
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(addEventListener).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s, whatever the reachability', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService().watchConnection(listener);
  addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenLastCalledWith(expected);
});
