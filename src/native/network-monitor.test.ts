import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("disables the library's reachability requests", () => {
  createNetworkMonitor();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'reports isConnected %p as %p, ignoring reachability',
  (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkMonitor().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

it('removes the listener on unsubscribe', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetworkMonitor().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
