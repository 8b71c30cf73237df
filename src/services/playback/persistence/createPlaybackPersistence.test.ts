import { getRecordKey } from '../../storage/loadRecord';
import { getTrackId, startPlayback, startPlaying } from '../testing/startPlayback';
import { musicQueueRecordSchema } from './playbackRecords';

function recordWrites(app) {
  const writes = [];
  app.platform.keyValueStore.setWriteListener((entries) =>
    writes.push(entries.map(([key]) => key)),
  );
  return writes;
}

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
  const writes = recordWrites(app);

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
  const writes = recordWrites(app);

  app.playback.removeItems([app.getItemId('A')]);
  await app.settle();

  expect(writes).toEqual([[getRecordKey('musicQueue'), getRecordKey('playbackPosition')]]);
});

test('a 50,000-item shuffled queue survives a restart', async () => {
  const app = await startPlaying();
  app.playback.appendTracks(
    Array.from({ length: 50_000 }, (_, index) => `sd/Album ${index % 4000}/${index}.mp3`),
  );
  app.playback.toggleShuffle();

  const restarted = await app.restartApp();

  expect(JSON.stringify(restarted.getState().items)).toBe(JSON.stringify(app.getState().items));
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

test.each([
  ['no change', {}, true],
  ['a short column', { fileNames: ['a.mp3'] }, false],
  ['a repeated item id', { itemIds: [1, 1] }, false],
  ['an unknown directory index', { directoryIndexes: [0, 1] }, false],
  ['an unknown shuffled id', { shuffledItemIds: [1, 3] }, false],
  ['a repeated shuffled id', { shuffledItemIds: [1, 1] }, false],
  ['a column that is not an array', { directoryIndexes: null }, false],
])('the queue schema with %s %j gives success=%s', (_, changes, expected) => {
  const record = {
    directoryIds: ['internal/Music'],
    itemIds: [1, 2],
    directoryIndexes: [0, 0],
    fileNames: ['a.mp3', 'b.mp3'],
    shuffledItemIds: [2, 1],
    source: null,
    isEdited: false,
  };

  expect(musicQueueRecordSchema.safeParse({ ...record, ...changes }).success).toBe(expected);
});
