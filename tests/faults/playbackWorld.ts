import { FAKE_PAIRED_DEVICES } from '../../dev/fakes/createFakeBluetoothSerial';
import { isExternalTrackId } from '../../src/services/library/libraryIds';
import {
  EXTERNAL_URI,
  getTrackId,
  startPlayback,
} from '../../src/services/playback/testing/startPlayback';
import { getTrackIds } from '../../src/services/playlists/Playlist';

export const TITLES = ['A', 'B', 'C', 'sd-D', 'sd-E', 'usb-F', 'usb-G', 'H'];
export const STATION_NAMES = ['jazz', 'rock', 'news'];

/** The running app, and the model that says what it may do. */
export async function createWorld() {
  const app = await startPlayback(TITLES);
  const playlistTrackIds = TITLES.map(getTrackId);
  app.mediaLibrary.addExternalFile(EXTERNAL_URI, { fileName: 'voice.mp3', sizeBytes: 1 });
  await app.playlists.createPlaylist('Run', playlistTrackIds);
  await app.board.connectBoard(FAKE_PAIRED_DEVICES.hc05);
  await app.settle();
  return {
    app,
    /** Ends each stalled file operation. */
    stallReleases: [],
    model: {
      /** False until the user asks for playback, and again after anything that pauses it. */
      mayPlay: false,
      mayResumeAfterCall: false,
      playlistTrackIds,
      /** undefined after an edit, until the next check reads the result. */
      queueItemIds: [],
      /** True once the stored records may lag behind the state in memory. */
      hasWriteFailed: false,
    },
  };
}

export function getPlaylist(app) {
  return app.playlists.store.getState().playlists[0];
}

export async function restartProcess(world) {
  const { model } = world;
  const hasExternalItem = world.app
    .getState()
    .items.some((item) => item.kind === 'track' && isExternalTrackId(item.trackId));
  await world.app.settle();
  world.app = world.app.startNewProcess();
  await world.app.settle();

  if (model.hasWriteFailed) model.playlistTrackIds = getTrackIds(getPlaylist(world.app));
  if (model.hasWriteFailed || hasExternalItem) model.queueItemIds = undefined;
  Object.assign(model, { mayPlay: false, mayResumeAfterCall: false, hasWriteFailed: false });
}
