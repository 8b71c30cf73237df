import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createAndroidAppLifecycle } from './createAndroidAppLifecycle';
import { createFakeNativeAppState } from './testing/createFakeNativeAppState';

jest.unmock('react-native/Libraries/AppState/AppState');

NativeModules.AppState = createFakeNativeAppState();

const lifecycle = createAndroidAppLifecycle();

function emitAppState(state) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}

test('isForeground is false in a headless start and true once the activity resumes', () => {
  expect(lifecycle.isForeground()).toBe(false);

  emitAppState('active');
  expect(lifecycle.isForeground()).toBe(true);
});

test('a foreground listener receives changes until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = lifecycle.addForegroundListener(listener);

  emitAppState('background');
  emitAppState('active');
  unsubscribe();
  emitAppState('background');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
