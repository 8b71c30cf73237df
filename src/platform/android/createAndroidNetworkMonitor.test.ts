import { createAndroidNetworkMonitor } from './createAndroidNetworkMonitor';

jest.mock('expo-network/build/ExpoNetwork', () => {
  const emitter = new globalThis.expo.EventEmitter();
  return { __esModule: true, default: Object.assign(emitter, { getNetworkStateAsync: jest.fn() }) };
});

const nativeModule = jest.requireMock('expo-network/build/ExpoNetwork').default;
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const UNVALIDATED_WIFI = { ...WIFI, isInternetReachable: false };
const CELLULAR = { ...WIFI, type: 'CELLULAR' };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

function collectEvents(...nativeStates) {
  const events = [];
  const unsubscribe = createAndroidNetworkMonitor().addStateListener((state) => events.push(state));
  for (const state of nativeStates) nativeModule.emit('onNetworkStateChanged', state);
  unsubscribe();
  return events;
}

test.each([
  [WIFI, { isOnline: true, isCellular: false }],
  [UNVALIDATED_WIFI, { isOnline: true, isCellular: false }],
  [CELLULAR, { isOnline: true, isCellular: true }],
  [NONE, { isOnline: false, isCellular: false }],
])('getState converts %j to %j', async (nativeState, expected) => {
  nativeModule.getNetworkStateAsync.mockResolvedValueOnce(nativeState);
  expect(await createAndroidNetworkMonitor().getState()).toEqual(expected);
});

test('a repeated native state reaches the listener once', () => {
  expect(collectEvents(CELLULAR, CELLULAR, NONE)).toEqual([
    { isOnline: true, isCellular: true },
    { isOnline: false, isCellular: false },
  ]);
});

test('a network that reaches the internet again is reported', () => {
  expect(collectEvents(UNVALIDATED_WIFI, WIFI)).toHaveLength(2);
});

test('unsubscribing removes the native listener', () => {
  collectEvents();
  expect(nativeModule.listenerCount('onNetworkStateChanged')).toBe(0);
});
