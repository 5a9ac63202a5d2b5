import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCNetInfo = nativeNetInfo;
const { createNetworkMonitor } = jest.requireActual('./network');

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
jest.useFakeTimers();

async function recordStates(isConnected) {
  const states = [];
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
  createNetworkMonitor().onConnectivityChange(state => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

test('makes no reachability request', async () => {
  await recordStates(true);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the initial state %s once, as %s', async (isConnected, expected) => {
  expect(await recordStates(isConnected)).toEqual([expected]);
});

test('reports changes of connectivity, and not of network type', async () => {
  const states = await recordStates(true);
  emitNativeState({ type: 'cellular', isConnected: true });
  emitNativeState({ type: 'none', isConnected: false });
  expect(states).toEqual([true, false]);
});

test('on foreground, reports a change that had no event', async () => {
  const states = await recordStates(false);
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(states).toEqual([false, true]);
});
