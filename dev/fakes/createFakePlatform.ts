import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import type { Scheduler } from '../../src/platform/Scheduler';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeAudioEffects, type FakeAudioEffects } from './createFakeAudioEffects';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeBluetoothSerial, type FakeBluetoothSerial } from './createFakeBluetoothSerial';
import {
  createFakeExternalFileSource,
  type FakeExternalFileSource,
} from './createFakeExternalFileSource';
import { createFakeFileStore, type FakeFileStore } from './createFakeFileStore';
import { createFakeHomeWidget, type FakeHomeWidget } from './createFakeHomeWidget';
import { createFakeHttpClient, type FakeHttpClient } from './createFakeHttpClient';
import { createFakeKeyboardInput, type FakeKeyboardInput } from './createFakeKeyboardInput';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeMediaLibrary, type FakeMediaLibrary } from './createFakeMediaLibrary';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './createFakeNetworkMonitor';
import { createFakeRadioDirectory, type FakeRadioDirectory } from './createFakeRadioDirectory';
import { createFakeRingtoneAdapter, type FakeRingtoneAdapter } from './createFakeRingtoneAdapter';
import type { FakeScheduler } from './createFakeScheduler';
import {
  createFakeSpectrumAnalyzer,
  type FakeSpectrumAnalyzer,
} from './createFakeSpectrumAnalyzer';
import { createFakeSystemInfo, type FakeSystemInfo } from './createFakeSystemInfo';
import { createFakeSystemUi, type FakeSystemUi } from './createFakeSystemUi';
import { createFakeSystemVolume } from './createFakeSystemVolume';
import { createFakeTimePicker, type FakeTimePicker } from './createFakeTimePicker';

export interface FakePlatform<Clock extends Scheduler = FakeScheduler> extends PlatformAdapters {
  appLifecycle: FakeAppLifecycle;
  audioEffects: FakeAudioEffects;
  fileStore: FakeFileStore;
  audioPlayer: FakeAudioPlayer;
  externalFileSource: FakeExternalFileSource;
  bluetoothSerial: FakeBluetoothSerial;
  homeWidget: FakeHomeWidget;
  httpClient: FakeHttpClient;
  keyboardInput: FakeKeyboardInput;
  keyValueStore: FakeKeyValueStore;
  mediaLibrary: FakeMediaLibrary;
  networkMonitor: FakeNetworkMonitor;
  radioDirectory: FakeRadioDirectory;
  ringtoneAdapter: FakeRingtoneAdapter;
  scheduler: Clock;
  spectrumAnalyzer: FakeSpectrumAnalyzer;
  systemInfo: FakeSystemInfo;
  systemUi: FakeSystemUi;
  timePicker: FakeTimePicker;
}

/** Tests pass a fake `scheduler`; the preview passes one that runs in real time. */
export function createFakePlatform<Clock extends Scheduler>(
  scheduler: Clock,
  mediaLibrary = createFakeMediaLibrary(),
): FakePlatform<Clock> {
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioEffects: createFakeAudioEffects(),
    audioPlayer: createFakeAudioPlayer({
      scheduler,
      getDurationMs: (uri) => mediaLibrary.findFileByUri(uri)?.durationMs,
    }),
    externalFileSource: createFakeExternalFileSource(),
    fileStore: createFakeFileStore(scheduler),
    bluetoothSerial: createFakeBluetoothSerial(scheduler),
    homeWidget: createFakeHomeWidget(),
    httpClient: createFakeHttpClient(),
    keyboardInput: createFakeKeyboardInput(),
    keyValueStore: createFakeKeyValueStore(),
    mediaLibrary,
    networkMonitor: createFakeNetworkMonitor(),
    radioDirectory: createFakeRadioDirectory(scheduler),
    ringtoneAdapter: createFakeRingtoneAdapter(),
    scheduler,
    spectrumAnalyzer: createFakeSpectrumAnalyzer(),
    systemInfo: createFakeSystemInfo(),
    systemUi: createFakeSystemUi(),
    systemVolume: createFakeSystemVolume(),
    timePicker: createFakeTimePicker(),
  };
}
