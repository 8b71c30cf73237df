import type { AppLifecycle } from './AppLifecycle';
import type { KeyboardInput } from './KeyboardInput';
import type { KeyValueStore } from './KeyValueStore';
import type { Scheduler } from './Scheduler';
import type { SystemInfo } from './SystemInfo';
import type { SystemUi } from './SystemUi';
import type { SystemVolume } from './SystemVolume';

/** Everything that touches the device. An entry point supplies the implementations. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle;
  keyboardInput: KeyboardInput;
  keyValueStore: KeyValueStore;
  scheduler: Scheduler;
  systemInfo: SystemInfo;
  systemUi: SystemUi;
  systemVolume: SystemVolume;
}
