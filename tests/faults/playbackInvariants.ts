import { isExternalTrackId } from '../../src/services/library/libraryIds';
import { EXTERNAL_URI } from '../../src/services/playback/testing/startPlayback';
import { getTrackIds } from '../../src/services/playlists/Playlist';
import { getPlaylist } from './playbackWorld';

function expectNoUnaskedPlayback({ app, model }) {
  if (!model.mayPlay) expect(app.getState().isPlayIntended).toBe(false);
  if (app.getState().isPlayIntended) return;
  expect(app.player.getOutput().isPlaying).toBe(false);
  expect(app.player.isWakeLockHeld()).toBe(false);
  model.mayPlay = false;
}

function expectOutputToMatchPlayer({ app }) {
  const { nowPlaying, status } = app.getState();
  const output = app.player.getOutput();
  if (status !== 'playing') {
    expect(app.getAudibleSource()).toBeNull();
  } else if (nowPlaying.kind === 'station') {
    expect(output).toMatchObject({ isPlaying: true, activeUri: nowPlaying.station.streamUrl });
  } else {
    const file = app.mediaLibrary.findFileByUri(output.activeUri);
    expect(output).toMatchObject({ isPlaying: true, positionMs: app.playback.getPositionMs() });
    expect(file?.title ?? output.activeUri).toBe(
      isExternalTrackId(nowPlaying.track.id) ? EXTERNAL_URI : nowPlaying.track.title,
    );
  }
}

function expectDisplaysToAgree({ app }) {
  const { nowPlaying, isPlayIntended: isPlaying } = app.getState();
  const { homeWidget, bluetoothSerial } = app.platform;
  const notification = app.player.getNotification();
  expect(homeWidget.getSnapshot()).toMatchObject({ hasItem: nowPlaying !== null, isPlaying });
  if (!nowPlaying) return expect(notification).toBeNull();

  const { title, artist } = nowPlaying;
  expect(homeWidget.getSnapshot()).toMatchObject({ title, subtitle: artist ?? '' });
  if (notification) expect(notification).toMatchObject({ title, artist, isPlaying });
  if (app.board.store.getState().connectionState === 'connected') {
    const trackLine = bluetoothSerial.writtenLines.findLast((line) => line.startsWith('T:'));
    expect(trackLine).toContain(
      `T:${title}|A:${artist ?? ''}|S:${isPlaying ? 'playing' : 'paused'}|`,
    );
  }
}

function expectListsUnchanged({ app, model }) {
  const itemIds = app.getState().items.map(({ id }) => id);
  expect(getTrackIds(getPlaylist(app))).toEqual(model.playlistTrackIds);
  expect(new Set(itemIds).size).toBe(itemIds.length);
  expect(itemIds).toEqual(model.queueItemIds ?? itemIds);
  model.queueItemIds = itemIds;
}

async function expectGainToReturn({ app }) {
  const isSettled = () => {
    const { status } = app.getState();
    const isFadeAllowed =
      app.sleepTimer.store.getState().phase !== 'inactive' && status === 'playing';
    return (
      app.player.getOutput().gain === 1 || isFadeAllowed || /loading|reconnecting/.test(status)
    );
  };
  if (!isSettled()) await app.advanceTime(app.settings.store.getState().settings.fadeInMs + 50);
  expect({ isGainSettled: isSettled() }).toEqual({ isGainSettled: true });
}

/** Only a stalled copy may outlast the stream and mount timeouts. */
async function expectLoadingToEnd({ app, stallReleases }) {
  if (app.getState().status !== 'loading' || stallReleases.length > 0) return;
  let hasLeftLoading = false;
  const unsubscribe = app.playback.store.subscribe(({ status }) => {
    hasLeftLoading ||= status !== 'loading';
  });
  for (let second = 0; second < 30 && !hasLeftLoading; second += 1) await app.advanceTime(1000);
  unsubscribe();
  expect({ hasLeftLoading }).toEqual({ hasLeftLoading: true });
}

/** Call it once no late player event is outstanding. */
export async function expectInvariants(world, { shouldAwaitLoading }) {
  expectNoUnaskedPlayback(world);
  expectOutputToMatchPlayer(world);
  expectDisplaysToAgree(world);
  expectListsUnchanged(world);
  await expectGainToReturn(world);
  if (shouldAwaitLoading) await expectLoadingToEnd(world);
}
