import { MAX_QUEUE_LENGTH } from '../PlaybackService';
import {
  getTrackId,
  SOURCE,
  startPlayback,
  startPlaying,
  TRACK_DURATION_MS,
} from '../testing/startPlayback';

test('editing other items leaves the current native item playing', async () => {
  const app = await startPlaying();
  const [nativeItem] = app.player.getNativeItems();
  await app.advanceTime(5000);

  app.playback.moveItem(3, 0);
  app.playback.removeItems([app.getItemId('B')]);
  app.playback.appendTracks([getTrackId('B')]);
  app.playback.toggleShuffle();
  await app.settle();

  expect(app.player.getNativeItems()[0].nativeItemId).toBe(nativeItem.nativeItemId);
  expect(app.player.getOutput()).toMatchObject({ isPlaying: true, positionMs: 5000, gain: 1 });
});

test('insertTracksNext under shuffle plays the track after the current one', async () => {
  const app = await startPlayback();
  app.playback.toggleShuffle();
  await app.playTitles(['A', 'B', 'C']);

  app.playback.insertTracksNext([getTrackId('D')]);
  await app.advanceTime(TRACK_DURATION_MS);

  expect(app.getAudibleSource()).toBe('D');
});

test('playTracks under shuffle starts with the tapped track', async () => {
  const app = await startPlayback();
  const trackIds = ['A', 'B', 'C', 'D'].map(getTrackId);

  app.playback.playTracks(trackIds, { source: SOURCE, startIndex: 2, isShuffled: true });

  expect(app.getState()).toMatchObject({ currentIndex: 0, isShuffled: true, source: SOURCE });
  expect(app.getTitle()).toBe('C');
});

test('playTracks with only missing tracks keeps the queue and shows a notice', async () => {
  const app = await startPlaying();

  await app.playTitles(['Deleted']);

  expect(app.getAudibleSource()).toBe('A');
  expect(app.getNotice().messageKey).toBe('playback.nothingToPlay');
});

test('appendTracks past MAX_QUEUE_LENGTH adds nothing and names the limit', async () => {
  const app = await startPlaying(['A']);

  app.playback.appendTracks(Array(MAX_QUEUE_LENGTH).fill(getTrackId('A')));

  expect(app.getState().items).toHaveLength(1);
  expect(app.getNotice()).toMatchObject({
    messageKey: 'playback.queueTooLong',
    params: { limit: MAX_QUEUE_LENGTH },
  });
});

test('removing the current item plays the next one', async () => {
  const app = await startPlaying();

  app.playback.removeItems([app.getItemId('A')]);
  await app.settle();

  expect(app.getAudibleSource()).toBe('B');
});

test('removing the current item at the end of the queue pauses at the first', async () => {
  const app = await startPlayback();
  await app.playTitles(['A', 'B'], 1);

  app.playback.removeItems([app.getItemId('B')]);
  await app.settle();

  expect([app.getTitle(), app.getAudibleSource()]).toEqual(['A', null]);
});

test('removing the current item while paused selects the start of the next one', async () => {
  const app = await startPlaying();
  await app.advanceTime(5000);
  app.playback.pause();

  app.playback.removeItems([app.getItemId('A')]);
  await app.settle();

  expect(app.player.getNotification()).toMatchObject({ title: 'B', isPlaying: false });
  expect(app.playback.getPositionMs()).toBe(0);
});

test('clearQueue stops playback, removes the notification and keeps the shuffle mode', async () => {
  const app = await startPlaying();
  app.playback.toggleShuffle();

  app.playback.clearQueue();
  await app.settle();

  expect(app.getState()).toMatchObject({ nowPlaying: null, status: 'paused', isShuffled: true });
  expect(app.player.getNotification()).toBeNull();
});

describe('Undo', () => {
  test.each([
    ['removing the current item', (app) => app.playback.removeItems([app.getItemId('A')])],
    ['clearing', (app) => app.playback.clearQueue()],
    ['replacing an edited queue', (app) => app.playTitles(['D'])],
  ])('after %s restores the items, the track and its position', async (_, editQueue) => {
    const app = await startPlaying();
    app.playback.moveItem(3, 1);
    await app.advanceTime(20_000);
    await editQueue(app);
    await app.advanceTime(2000);

    await app.pressUndo();

    expect(app.getQueueTitles()).toEqual(['A', 'D', 'B', 'C']);
    expect([app.getAudibleSource(), app.player.getOutput().positionMs]).toEqual(['A', 20_000]);
  });

  test('after removing another item does not interrupt the track that plays by then', async () => {
    const app = await startPlaying();
    app.playback.removeItems([app.getItemId('B')]);
    await app.advanceTime(TRACK_DURATION_MS + 1000);

    await app.pressUndo();

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C', 'D']);
    expect([app.getAudibleSource(), app.player.getOutput().positionMs]).toEqual(['C', 1000]);
  });

  test('after the headset was unplugged stays paused', async () => {
    const app = await startPlaying();
    app.playback.removeItems([app.getItemId('A')]);
    app.player.unplugHeadset();

    await app.pressUndo();

    expect([app.getTitle(), app.getAudibleSource()]).toEqual(['A', null]);
  });

  test('is not offered when an unedited queue is replaced', async () => {
    const app = await startPlaying();

    await app.playTitles(['D']);

    expect(app.getNotice()).toBeNull();
  });

  test('after an external file replaced an unedited queue restores it', async () => {
    const app = await startPlaying();
    await app.advanceTime(20_000);
    await app.playExternalFile();

    await app.pressUndo();

    expect(app.getQueueTitles()).toEqual(['A', 'B', 'C', 'D']);
    expect([app.getAudibleSource(), app.player.getOutput().positionMs]).toEqual(['A', 20_000]);
  });

  test('is not offered when an external file replaces an empty queue', async () => {
    const app = await startPlayback();

    await app.playExternalFile();

    expect(app.getNotice()).toBeNull();
  });

  test('is withdrawn by a later edit', async () => {
    const app = await startPlaying();
    app.playback.removeItems([app.getItemId('B')]);

    app.playback.moveItem(1, 2);

    expect(app.getNotice()).toBeNull();
  });
});
