import Constants from 'expo-constants';

import { createRadioDirectory } from '../../services/radio/createRadioDirectory';
import type { ServiceDependencies } from '../../services/ServiceDependencies';
import { createAndroidAppLifecycle } from './createAndroidAppLifecycle';
import { createAndroidAudioEffects } from './createAndroidAudioEffects';
import { createAndroidAudioPlayer } from './createAndroidAudioPlayer';
import { createAndroidBluetoothSerial } from './createAndroidBluetoothSerial';
import { createAndroidExternalFileSource } from './createAndroidExternalFileSource';
import { createAndroidFileStore } from './createAndroidFileStore';
import { createAndroidHomeWidget } from './createAndroidHomeWidget';
import { createAndroidHttpClient } from './createAndroidHttpClient';
import { createAndroidKeyboardInput } from './createAndroidKeyboardInput';
import { createAndroidKeyValueStore } from './createAndroidKeyValueStore';
import { createAndroidMediaLibrary } from './createAndroidMediaLibrary';
import { createAndroidNetworkMonitor } from './createAndroidNetworkMonitor';
import { createAndroidRingtoneAdapter } from './createAndroidRingtoneAdapter';
import { createAndroidScheduler } from './createAndroidScheduler';
import { createAndroidSpectrumAnalyzer } from './createAndroidSpectrumAnalyzer';
import { createAndroidSystemInfo } from './createAndroidSystemInfo';
import { createAndroidSystemUi } from './createAndroidSystemUi';
import { createAndroidSystemVolume } from './createAndroidSystemVolume';
import { createAndroidTimePicker } from './createAndroidTimePicker';

export function createAndroidPlatform(): ServiceDependencies {
  const fileStore = createAndroidFileStore();
  const httpClient = createAndroidHttpClient();
  const networkMonitor = createAndroidNetworkMonitor();
  const scheduler = createAndroidScheduler();
  const shoutcastKey: string | undefined = Constants.expoConfig?.extra?.shoutcastKey;

  return {
    appLifecycle: createAndroidAppLifecycle(),
    audioEffects: createAndroidAudioEffects(),
    audioPlayer: createAndroidAudioPlayer(),
    bluetoothSerial: createAndroidBluetoothSerial(),
    externalFileSource: createAndroidExternalFileSource(),
    fileStore,
    homeWidget: createAndroidHomeWidget(),
    httpClient,
    keyboardInput: createAndroidKeyboardInput(),
    keyValueStore: createAndroidKeyValueStore(),
    mediaLibrary: createAndroidMediaLibrary(),
    networkMonitor,
    radioDirectory: createRadioDirectory(
      { fileStore, httpClient, networkMonitor, scheduler },
      shoutcastKey,
    ),
    ringtoneAdapter: createAndroidRingtoneAdapter(),
    scheduler,
    spectrumAnalyzer: createAndroidSpectrumAnalyzer(),
    systemInfo: createAndroidSystemInfo(),
    systemUi: createAndroidSystemUi(),
    systemVolume: createAndroidSystemVolume(),
    timePicker: createAndroidTimePicker(),
  };
}
