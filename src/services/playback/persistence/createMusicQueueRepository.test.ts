import { getRecordKey } from '../../storage/loadRecord';
import { getTrackId, SOURCE, startPlayback } from '../testing/startPlayback';
import { MAX_ADDED_TRACK_COUNT } from './createMusicQueueRepository';

const TABLE_KEY = getRecordKey('queueTracks');

/** Queues `firstTitle`, followed by tracks that are not on the device. */
function playLongQueue(app, { firstTitle = 'A', length = MAX_ADDED_TRACK_COUNT + 1 } = {}) {
  const trackIds = Array.from(
    { length: length - 1 },
    (_, index) => `sd/${index % 40}/${index}.mp3`,
  );
  app.playback.playTracks([getTrackId(firstTitle), ...trackIds], { source: SOURCE });
}

async function startLongQueue(options = {}) {
  const app = await startPlayback();
  playLongQueue(app, options);
  await app.settle();
  return app;
}

const EDITS = [
  ['moveItem', (app) => app.playback.moveItem(1, 400)],
  ['removeItems', (app) => app.playback.removeItems([app.getState().items[7].id])],
  ['insertTracksNext', (app) => app.playback.insertTracksNext([getTrackId('B')])],
  ['toggleShuffle', (app) => app.playback.toggleShuffle()],
];

test.each(EDITS)('%s on a long queue does not rewrite its tracks', async (_, editQueue) => {
  const app = await startLongQueue();
  const writes = app.recordWrittenKeys();

  editQueue(app);
  await app.settle();

  expect(writes).toEqual([[getRecordKey('musicQueue')]]);
});

test.each(EDITS)('%s on a restored long queue survives a restart', async (_, editQueue) => {
  const app = await (await startLongQueue()).restartApp();
  editQueue(app);

  const restarted = await app.restartApp();

  expect(restarted.getState().items).toEqual(app.getState().items);
});

test('a 50,000-item shuffled queue survives a restart', async () => {
  const app = await startLongQueue({ length: 50_000 });
  app.playback.toggleShuffle();

  const restarted = await app.restartApp();

  expect(JSON.stringify(restarted.getState().items)).toBe(JSON.stringify(app.getState().items));
});

test('a long queue whose first write failed is complete after the next write', async () => {
  const app = await startPlayback();
  app.platform.keyValueStore.setWritesFailing(true);
  playLongQueue(app);
  await app.settle();
  app.platform.keyValueStore.setWritesFailing(false);
  app.playback.appendTracks([getTrackId('B')]);

  const restarted = await app.restartApp();

  expect(restarted.getState().items).toEqual(app.getState().items);
});

test('a short queue that replaces a long one removes the stored tracks', async () => {
  const app = await startLongQueue();

  await app.playTitles(['B']);

  expect(app.platform.keyValueStore.values.get(TABLE_KEY)).not.toContain('A.mp3');
});

test('unreadable tracks leave every stored value unchanged by a new queue', async () => {
  const app = (await startLongQueue()).startNewProcess();
  app.platform.keyValueStore.unreadableKeys.add(TABLE_KEY);
  await app.settle();
  const writes = app.recordWrittenKeys();

  await app.playTitles(['B']);

  expect(writes).toEqual([]);
});

test('a long queue is written after its audio has started', async () => {
  const app = await startPlayback();
  const audibleSources = [];
  app.platform.keyValueStore.setWriteListener(() => audibleSources.push(app.getAudibleSource()));

  playLongQueue(app);
  await app.settle();

  expect(audibleSources).toEqual(['A']);
});

test('a long queue whose first track keeps loading is written after 1 s', async () => {
  const app = await startPlayback(['usb-A']);
  app.mediaLibrary.stallOperation('copy');
  const writes = app.recordWrittenKeys();

  playLongQueue(app, { firstTitle: 'usb-A' });
  await app.advanceTime(1000);

  expect(writes.flat()).toContain(TABLE_KEY);
});
