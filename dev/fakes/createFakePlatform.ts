import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import type { Scheduler } from '../../src/platform/Scheduler';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './createFakeAppLifecycle';
import { createFakeKeyboardInput, type FakeKeyboardInput } from './createFakeKeyboardInput';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './createFakeKeyValueStore';
import type { FakeScheduler } from './createFakeScheduler';
import { createFakeSystemInfo, type FakeSystemInfo } from './createFakeSystemInfo';
import { createFakeSystemUi, type FakeSystemUi } from './createFakeSystemUi';
import { createFakeSystemVolume } from './createFakeSystemVolume';

export interface FakePlatform<Clock extends Scheduler = FakeScheduler> extends PlatformAdapters {
  appLifecycle: FakeAppLifecycle;
  keyboardInput: FakeKeyboardInput;
  keyValueStore: FakeKeyValueStore;
  scheduler: Clock;
  systemInfo: FakeSystemInfo;
  systemUi: FakeSystemUi;
}

/** Tests pass a fake `scheduler`; the preview passes one that runs in real time. */
export function createFakePlatform<Clock extends Scheduler>(scheduler: Clock): FakePlatform<Clock> {
  return {
    appLifecycle: createFakeAppLifecycle(),
    keyboardInput: createFakeKeyboardInput(),
    keyValueStore: createFakeKeyValueStore(),
    scheduler,
    systemInfo: createFakeSystemInfo(),
    systemUi: createFakeSystemUi(),
    systemVolume: createFakeSystemVolume(),
  };
}
