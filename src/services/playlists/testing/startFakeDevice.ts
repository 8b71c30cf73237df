import { createFakeKeyValueStore } from '../../../../dev/fakes/createFakeKeyValueStore';
import {
  createFakeMediaLibrary,
  type FakeMediaLibrary,
} from '../../../../dev/fakes/createFakeMediaLibrary';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createFakeScheduler } from '../../../../dev/fakes/createFakeScheduler';
import { startServices } from '../../../../tests/support/startServices';
import { parseLibraryId } from '../../library/libraryIds';
import { getTrackIds } from '../Playlist';

/** Every volume other than `internal` is an SD card. */
export function createMediaLibrary(trackIds: readonly string[]): FakeMediaLibrary {
  const files = trackIds.map(parseLibraryId);
  const volumeIds = new Set(files.map((file) => file.volumeId));
  volumeIds.delete('internal');
  const volumes = [...volumeIds].map((id) => ({ id, kind: 'sd' as const }));
  return createFakeMediaLibrary({ volumes, files });
}

/** Starts the real services on a fake phone and waits for the first scan. */
export async function startFakeDevice(
  mediaLibrary: FakeMediaLibrary,
  keyValueStore = createFakeKeyValueStore(),
) {
  const platform = { ...createFakePlatform(createFakeScheduler()), mediaLibrary, keyValueStore };
  const services = await startServices(platform);

  async function rescanLibrary() {
    await services.library.rescanLibrary();
    await platform.scheduler.advanceTime(0);
    await services.storage.waitUntilIdle();
  }
  await rescanLibrary();

  return {
    ...services,
    platform,
    rescanLibrary,
    /** The track ids of each playlist by name. */
    getContents: () =>
      Object.fromEntries(
        services.playlists.store
          .getState()
          .playlists.map((playlist) => [playlist.name, getTrackIds(playlist)]),
      ),
    getNotice: () => services.notices.store.getState().notice,
    async restartFakeDevice() {
      await services.storage.waitUntilIdle();
      return startFakeDevice(mediaLibrary, createFakeKeyValueStore(new Map(keyValueStore.values)));
    },
  };
}
