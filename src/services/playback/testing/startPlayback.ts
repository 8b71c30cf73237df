import { createFakeKeyValueStore } from '../../../../dev/fakes/createFakeKeyValueStore';
import { createFakeMediaLibrary } from '../../../../dev/fakes/createFakeMediaLibrary';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createFakeScheduler } from '../../../../dev/fakes/createFakeScheduler';
import { createServices } from '../../createServices';

export const TRACK_DURATION_MS = 60_000;
export const SOURCE = { kind: 'directory', name: 'Music' } as const;
export const EXTERNAL_URI = 'content://com.example.files/voice.mp3';

/** Returns the id of the track that has `title`, such as `A`, or `usb-A` on the USB volume. */
export function getTrackId(title: string) {
  const [volumeId] = /^(usb|sd)(?=-)/.exec(title) ?? ['internal'];
  return `${volumeId}/Music/${title}.mp3`;
}

export function createMediaLibrary(titles: readonly string[]) {
  return createFakeMediaLibrary({
    volumes: [
      { id: 'sd', kind: 'sd' },
      { id: 'usb', kind: 'usb', grantedDirectoryPath: '' },
    ],
    files: titles.map((title) => ({
      volumeId: getTrackId(title).split('/')[0],
      relativePath: `Music/${title}.mp3`,
      title,
      artist: `Artist ${title}`,
      album: 'Album',
      durationMs: TRACK_DURATION_MS,
    })),
  });
}

export function createStation(name: string) {
  const streamUrl = `http://radio.test/${name}`;
  return { id: streamUrl, source: 'directory' as const, name, streamUrl, tags: [] };
}

/** Creates the real services on a fake platform without waiting for the restore. */
export function createPlaybackFixture(mediaLibrary, storedValues = new Map<string, string>()) {
  const scheduler = createFakeScheduler();
  const subscriptions = [];
  const processMediaLibrary = {
    ...mediaLibrary,
    usbStorage: { ...mediaLibrary.usbStorage },
    addVolumeListener: (listener) => subscriptions.push(mediaLibrary.addVolumeListener(listener)),
    addIndexListener: (listener) => subscriptions.push(mediaLibrary.addIndexListener(listener)),
  };
  const platform = {
    ...createFakePlatform(scheduler, processMediaLibrary),
    keyValueStore: createFakeKeyValueStore(storedValues),
  };
  const services = createServices(platform);
  const { playback, library, notices } = services;
  const player = platform.audioPlayer;
  const getState = playback.store.getState;
  const settle = () => scheduler.advanceTime(0);

  const fixture = {
    ...services,
    platform,
    player,
    mediaLibrary: platform.mediaLibrary,
    getState,
    settle,
    advanceTime: scheduler.advanceTime,
    getNotice: () => notices.store.getState().notice,
    getTitle: () => getState().nowPlaying?.title,
    getQueueTitles: () =>
      getState().items.map((item) =>
        item.kind === 'track' ? library.getTrack(item.trackId).title : item.station.name,
      ),
    getItemId: (title: string) => getState().items[fixture.getQueueTitles().indexOf(title)].id,
    /** The title or stream URL that can be heard, or null. */
    getAudibleSource() {
      const { isPlaying, gain, activeUri } = player.getOutput();
      if (!isPlaying || gain === 0) return null;
      return mediaLibrary.findFileByUri(activeUri)?.title ?? activeUri;
    },
    async playTitles(titles: readonly string[], startIndex?: number) {
      playback.playTracks(titles.map(getTrackId), { source: SOURCE, startIndex });
      await settle();
    },
    async playStationNames(names: readonly string[], startIndex = 0) {
      playback.playStations(names.map(createStation), startIndex, { kind: 'radio' });
      await settle();
    },
    async playExternalFile() {
      mediaLibrary.addExternalFile(EXTERNAL_URI, { fileName: 'voice.mp3', sizeBytes: 1 });
      await playback.playExternalFile(EXTERNAL_URI);
      await settle();
    },
    /** Returns an array that receives the keys of each later write. */
    recordWrittenKeys() {
      const writes = [];
      platform.keyValueStore.setWriteListener((entries) =>
        writes.push(entries.map(([key]) => key)),
      );
      return writes;
    },
    async setUndecodable(...titles: string[]) {
      for (const title of titles) {
        player.setUriFault(await library.getSourceUri(getTrackId(title)), 'error');
      }
    },
    async pressUndo() {
      fixture.getNotice().action.onPress();
      await settle();
    },
    /** Ends this process. The new one holds only what was stored, and its restore is still running. */
    startNewProcess() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // Work that was pending in the ended process must not delete the new one's cache files.
      processMediaLibrary.usbStorage.pruneCache = async () => undefined;
      return createPlaybackFixture(mediaLibrary, new Map(platform.keyValueStore.values));
    },
    async restartApp() {
      await settle();
      const restarted = fixture.startNewProcess();
      await restarted.settle();
      return restarted;
    },
  };
  return fixture;
}

/** Starts the app on a library of `titles` and waits for the first scan. */
export async function startPlayback(titles: readonly string[] = ['A', 'B', 'C', 'D']) {
  const fixture = createPlaybackFixture(createMediaLibrary(titles));
  await fixture.restoration;
  await fixture.library.rescanLibrary();
  await fixture.settle();
  return fixture;
}

/** Starts the app and plays all of `titles` from the first. */
export async function startPlaying(titles: readonly string[] = ['A', 'B', 'C', 'D']) {
  const fixture = await startPlayback(titles);
  await fixture.playTitles(titles);
  return fixture;
}
