import { getRecordKey } from '../../storage/loadRecord';
import { getTrackId, startPlayback, startPlaying } from '../testing/startPlayback';

test('a restart restores the shuffled queue, repeat mode and position, paused', async () => {
  const app = await startPlaying();
  app.playback.toggleShuffle();
  app.playback.cycleRepeatMode();
  app.playback.skipToNext();
  await app.advanceTime(13_000);

  const restarted = await app.restartApp();

  const { items, currentIndex, source } = app.getState();
  expect(restarted.getState()).toMatchObject({ items, currentIndex, source, repeatMode: 'all' });
  expect(restarted.getState().status).toBe('paused');
  expect(restarted.playback.getPositionMs()).toBe(10_000);
  expect(restarted.player.getNativeItems()).toEqual([]);
});

test('turning shuffle off after a restart restores the original order', async () => {
  const app = await startPlaying();
  app.playback.toggleShuffle();
  const restarted = await app.restartApp();

  restarted.playback.toggleShuffle();

  expect(restarted.getQueueTitles()).toEqual(['A', 'B', 'C', 'D']);
});

test('an item added after a restart has an id of its own', async () => {
  const restarted = await (await startPlaying()).restartApp();

  restarted.playback.appendTracks([getTrackId('A')]);

  expect(new Set(restarted.getState().items.map(({ id }) => id)).size).toBe(5);
});

test('next, previous and seek write only the position record', async () => {
  const app = await startPlaying();
  const writes = app.recordWrittenKeys();

  for (const command of [app.playback.skipToNext, app.playback.skipToPrevious]) {
    command();
    await app.settle();
  }
  app.playback.seekTo(9000);
  await app.settle();

  expect(writes).toEqual(Array(3).fill([getRecordKey('playbackPosition')]));
});

test('removing the current item writes the queue and the position together', async () => {
  const app = await startPlaying();
  const writes = app.recordWrittenKeys();

  app.playback.removeItems([app.getItemId('A')]);
  await app.settle();

  expect(writes).toEqual([[getRecordKey('musicQueue'), getRecordKey('playbackPosition')]]);
});

test.each(['play', 'togglePlayback'])(
  'the media key %s that starts the process plays the saved track at its position',
  async (command) => {
    const app = await startPlayback();
    await app.playTitles(['A', 'B'], 1);
    await app.advanceTime(15_000);

    const restarted = app.startNewProcess();
    restarted.player.pressRemoteButton(command);
    await restarted.advanceTime(1000);

    expect(restarted.getAudibleSource()).toBe('B');
    expect(restarted.player.getOutput().positionMs).toBe(16_000);
  },
);

test('commands before the restore run after it, in order, on the saved queue', async () => {
  const restarted = (await startPlaying()).startNewProcess();

  restarted.playback.appendTracks([getTrackId('A')]);
  restarted.playback.skipToNext();
  await restarted.settle();

  expect(restarted.getQueueTitles()).toEqual(['A', 'B', 'C', 'D', 'A']);
  expect(restarted.getTitle()).toBe('B');
});

test('a station that was current is restored paused, and play connects to it', async () => {
  const app = await startPlayback();
  await app.playStationNames(['jazz', 'rock'], 1);
  const restarted = await app.restartApp();
  expect([restarted.getTitle(), restarted.getState().status]).toEqual(['rock', 'paused']);

  restarted.playback.play();
  await restarted.advanceTime(100);

  expect(restarted.getAudibleSource()).toBe('http://radio.test/rock');
});

test('a restart after an external file restores the previous queue and position', async () => {
  const app = await startPlaying();
  app.playback.skipToNext();
  await app.advanceTime(10_000);
  await app.playExternalFile();
  await app.advanceTime(20_000);

  const restarted = await app.restartApp();

  expect(restarted.getQueueTitles()).toEqual(['A', 'B', 'C', 'D']);
  expect([restarted.getTitle(), restarted.playback.getPositionMs()]).toEqual(['B', 10_000]);
});

test('a restart after appending to an external file restores the appended track only', async () => {
  const app = await startPlaying();
  await app.playExternalFile();
  app.playback.appendTracks([getTrackId('C')]);

  const restarted = await app.restartApp();

  expect(restarted.getQueueTitles()).toEqual(['C']);
});
