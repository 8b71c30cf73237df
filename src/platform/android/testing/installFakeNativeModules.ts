import { NativeModules } from 'react-native';

import appConfig from '../../../../app.config';
import { createFakeNativeAppState } from './createFakeNativeAppState';
import { createFakeNativeAsyncStorage } from './createFakeNativeAsyncStorage';
import { createFakeNativeAudioApi } from './createFakeNativeAudioApi';
import { createFakeNativeAudioEffects } from './createFakeNativeAudioEffects';
import { createFakeNativeBluetooth } from './createFakeNativeBluetooth';
import { createFakeNativeHomeWidget } from './createFakeNativeHomeWidget';
import { createFakeNativeKeyboardInput } from './createFakeNativeKeyboardInput';
import { createFakeNativeMediaLibrary } from './createFakeNativeMediaLibrary';
import { createFakeNativeSystemControls } from './createFakeNativeSystemControls';
import { createFakeNativeTimePickers } from './createFakeNativeTimePickers';
import { createFakeNativeTrackPlayer } from './createFakeNativeTrackPlayer';

/** Fakes every native module that jest-expo does not. Call it before importing an adapter. */
export function installFakeNativeModules() {
  const reactNativeModules = {
    ...createFakeNativeTimePickers(),
    AppState: createFakeNativeAppState(),
    AudioAPIModule: createFakeNativeAudioApi().turboModule,
    RNBluetoothClassic: createFakeNativeBluetooth(),
    RNCAsyncStorage: createFakeNativeAsyncStorage(),
    TrackPlayer: createFakeNativeTrackPlayer(),
  };
  const expoModules = {
    ...createFakeNativeSystemControls(),
    AudioEffects: createFakeNativeAudioEffects(),
    ExponentConstants: { executionEnvironment: 'bare', manifest: JSON.stringify(appConfig) },
    ExpoNetwork: {
      getNetworkStateAsync: jest.fn(async () => ({ type: 'NONE', isConnected: false })),
    },
    HomeWidget: createFakeNativeHomeWidget(),
    KeyboardInput: createFakeNativeKeyboardInput(),
    MediaLibrary: createFakeNativeMediaLibrary(),
  };
  Object.assign(NativeModules, reactNativeModules);
  Object.assign(globalThis.expo.modules, expoModules);
  return { ...reactNativeModules, ...expoModules };
}
