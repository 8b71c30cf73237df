import { createFakeAppLifecycle } from '../../../../dev/fakes/createFakeAppLifecycle';
import { createFakeKeyValueStore } from '../../../../dev/fakes/createFakeKeyValueStore';
import {
  createFakeMediaLibrary,
  type FakeMediaLibraryOptions,
} from '../../../../dev/fakes/createFakeMediaLibrary';
import { createFakeScheduler } from '../../../../dev/fakes/createFakeScheduler';
import { createFakeSystemInfo } from '../../../../dev/fakes/createFakeSystemInfo';
import { createNoticeService } from '../../notices/createNoticeService';
import { createSettingsService } from '../../settings/createSettingsService';
import { createStorageService } from '../../storage/createStorageService';
import { createLibraryService } from '../createLibraryService';

export const SD_VOLUME = { id: 'SD-1', kind: 'sd' } as const;
export const USB_VOLUME = { id: 'USB-1', kind: 'usb', grantedDirectoryPath: '' } as const;

/** Restores a library service from `values` without enabling its scans. */
export async function restoreLibrary(
  mediaLibrary = createFakeMediaLibrary(),
  values = new Map<string, string>(),
) {
  const platform = {
    mediaLibrary,
    keyValueStore: createFakeKeyValueStore(new Map(values)),
    scheduler: createFakeScheduler(),
    appLifecycle: createFakeAppLifecycle(),
    systemInfo: createFakeSystemInfo(),
  };
  const notices = createNoticeService();
  const storage = createStorageService({ ...platform, notices });
  const settings = createSettingsService({ ...platform, storage });
  const library = createLibraryService({ ...platform, storage, settings, notices });
  await settings.restoreState();
  await library.restoreState();
  return {
    ...platform,
    library,
    storage,
    getState: library.store.getState,
    getCatalog: () => library.store.getState().catalog,
    getNoticeKey: () => notices.store.getState().notice?.messageKey,
    settlePromises: () => platform.scheduler.advanceTime(0),
    restartLibrary: () => restoreLibrary(mediaLibrary, platform.keyValueStore.values),
  };
}

/** Resolves after the first scan has been stored. */
export async function startLibrary(options: FakeMediaLibraryOptions = {}) {
  const context = await restoreLibrary(createFakeMediaLibrary(options));
  context.library.enableScanning();
  await context.settlePromises();
  return context;
}

/** Turns track ids into untagged fake files. */
export function createFiles(...trackIds: string[]) {
  return trackIds.map((trackId) => {
    const [volumeId, ...segments] = trackId.split('/');
    return { volumeId, relativePath: segments.join('/') };
  });
}
