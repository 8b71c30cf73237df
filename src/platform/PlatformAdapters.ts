import type { AppLifecycle } from './AppLifecycle';
import type { AudioEffects } from './AudioEffects';
import type { AudioPlayer } from './AudioPlayer';
import type { BluetoothSerial } from './BluetoothSerial';
import type { ExternalFileSource } from './ExternalFileSource';
import type { FileStore } from './FileStore';
import type { HomeWidget } from './HomeWidget';
import type { HttpClient } from './HttpClient';
import type { KeyboardInput } from './KeyboardInput';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaLibrary } from './MediaLibrary';
import type { NetworkMonitor } from './NetworkMonitor';
import type { RingtoneAdapter } from './RingtoneAdapter';
import type { Scheduler } from './Scheduler';
import type { SpectrumAnalyzer } from './SpectrumAnalyzer';
import type { SystemInfo } from './SystemInfo';
import type { SystemUi } from './SystemUi';
import type { SystemVolume } from './SystemVolume';
import type { TimePicker } from './TimePicker';

/** Everything that touches the device. An entry point supplies the implementations. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle;
  audioEffects: AudioEffects;
  audioPlayer: AudioPlayer;
  bluetoothSerial: BluetoothSerial;
  externalFileSource: ExternalFileSource;
  fileStore: FileStore;
  homeWidget: HomeWidget;
  httpClient: HttpClient;
  keyboardInput: KeyboardInput;
  keyValueStore: KeyValueStore;
  mediaLibrary: MediaLibrary;
  networkMonitor: NetworkMonitor;
  ringtoneAdapter: RingtoneAdapter;
  scheduler: Scheduler;
  spectrumAnalyzer: SpectrumAnalyzer;
  systemInfo: SystemInfo;
  systemUi: SystemUi;
  systemVolume: SystemVolume;
  timePicker: TimePicker;
}
