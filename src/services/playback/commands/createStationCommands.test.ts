import { createStation, getTrackId, startPlayback, startPlaying } from '../testing/startPlayback';

const JAZZ_URL = createStation('jazz').streamUrl;
const ROCK_URL = createStation('rock').streamUrl;

test('a station is alone in the native queue, also when its list has more', async () => {
  const app = await startPlayback();

  await app.playStationNames(['jazz', 'rock']);

  expect(app.player.getNativeItems()).toMatchObject([{ uri: JAZZ_URL, isLiveStream: true }]);
  expect(app.getState().status).toBe('playing');
});

test('a station whose URL is a playlist plays the first entry', async () => {
  const app = await startPlayback();
  app.platform.httpClient.setResponse(JAZZ_URL, { body: `[playlist]\nFile1=${ROCK_URL}\n` });

  await app.playStationNames(['jazz']);

  expect(app.getAudibleSource()).toBe(ROCK_URL);
});

test('previous on the first station plays the last', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz', 'rock']);
  await app.advanceTime(30_000);

  app.player.pressRemoteButton('previous');
  await app.settle();

  expect(app.getAudibleSource()).toBe(ROCK_URL);
});

test('a stream title shows beside the station name', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz']);

  app.player.emitStreamTitle(' Nina - Sinnerman ');
  await app.settle();

  const expected = { title: 'jazz', artist: 'Nina - Sinnerman' };
  expect(app.getState().nowPlaying).toMatchObject(expected);
  expect(app.player.getNotification()).toMatchObject(expected);
});

test('a stream title during a track is ignored', async () => {
  const app = await startPlaying();

  app.player.emitStreamTitle('Timed tag');

  expect(app.getState().nowPlaying.artist).toBe('Artist A');
});

test('play after a pause rejoins the live stream with a new native item', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz']);
  const [{ nativeItemId }] = app.player.getNativeItems();
  app.playback.pause();
  await app.advanceTime(60_000);

  app.playback.play();
  await app.advanceTime(1000);

  expect(app.player.getNativeItems()[0].nativeItemId).not.toBe(nativeItemId);
  expect(app.getAudibleSource()).toBe(JAZZ_URL);
});

test('returnToMusic after two stations and a restart continues the track at its position', async () => {
  const app = await startPlayback();
  await app.playTitles(['A', 'B'], 1);
  await app.advanceTime(12_000);
  await app.playStationNames(['jazz']);
  await app.playStationNames(['rock']);
  const restarted = await app.restartApp();
  expect(restarted.getState()).toMatchObject({ canReturnToMusic: true, status: 'paused' });
  expect(restarted.getTitle()).toBe('rock');

  restarted.playback.returnToMusic();
  await restarted.settle();

  expect(restarted.getAudibleSource()).toBe('B');
  expect(restarted.player.getOutput().positionMs).toBe(12_000);
});

test('appendTracks during a station edits the kept music queue', async () => {
  const app = await startPlaying(['A', 'B']);
  await app.playStationNames(['jazz']);

  app.playback.appendTracks([getTrackId('A')]);
  expect(app.getQueueTitles()).toEqual(['jazz']);

  app.playback.returnToMusic();
  expect(app.getQueueTitles()).toEqual(['A', 'B', 'A']);
});

test('updateStation with a new name changes the notification without reconnecting', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz']);

  app.playback.updateStation({ ...createStation('jazz'), name: 'Jazz FM' });
  await app.settle();

  expect(app.player.getNotification().title).toBe('Jazz FM');
  expect(app.platform.httpClient.requestedUrls).toEqual([JAZZ_URL]);
});

test('updateStation with a new URL plays that URL', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz']);

  app.playback.updateStation({ ...createStation('jazz'), streamUrl: ROCK_URL });
  await app.settle();

  expect(app.getAudibleSource()).toBe(ROCK_URL);
});

test.each([
  [['jazz', 'rock'], 'rock'],
  [['jazz'], 'A'],
])('removeStation of the playing station in %j pauses at %s', async (names, expectedTitle) => {
  const app = await startPlaying();
  await app.playStationNames(names);

  app.playback.removeStation(JAZZ_URL);
  await app.settle();

  expect([app.getTitle(), app.getAudibleSource()]).toEqual([expectedTitle, null]);
});

test.each(['toggleShuffle', 'cycleRepeatMode'])(
  '%s during a station leaves the modes of the kept music queue unchanged',
  async (command) => {
    const app = await startPlaying();
    await app.playStationNames(['jazz']);

    app.playback[command]();

    expect(app.getState()).toMatchObject({ isShuffled: false, repeatMode: 'off' });
  },
);

test('skipToNext on the only station keeps its connection', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz']);
  const nativeItems = app.player.getNativeItems();

  app.playback.skipToNext();
  await app.settle();

  expect(app.player.getNativeItems()).toEqual(nativeItems);
});
