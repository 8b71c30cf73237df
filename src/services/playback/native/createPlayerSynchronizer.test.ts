import {
  getTrackId,
  startPlayback,
  startPlaying,
  TRACK_DURATION_MS,
} from '../testing/startPlayback';

const getNativeTitles = (app) => app.player.getNativeItems().map((item) => item.title);

test('the native queue holds the current and the next track', async () => {
  const app = await startPlaying();
  expect(getNativeTitles(app)).toEqual(['A', 'B']);

  await app.advanceTime(TRACK_DURATION_MS);

  expect(getNativeTitles(app)).toEqual(['B', 'C']);
});

test('the output never stops or drops in gain between two tracks', async () => {
  const app = await startPlaying();
  const outputs = [];
  app.player.addOutputListener((output) => outputs.push(output));

  await app.advanceTime(TRACK_DURATION_MS + 1000);

  expect(app.getAudibleSource()).toBe('B');
  expect(outputs.filter(({ isPlaying, gain }) => !isPlaying || gain < 1)).toEqual([]);
});

test('a selected track never runs before its gain is 1', async () => {
  const app = await startPlaying();
  const [, { uri }] = app.player.getNativeItems();
  const gains = new Set();
  app.player.addOutputListener(
    ({ activeUri, isPlaying, gain }) => isPlaying && activeUri === uri && gains.add(gain),
  );

  app.playback.skipToNext();
  await app.settle();

  expect([...gains]).toEqual([1]);
});

test('late and repeated status events advance the queue once', async () => {
  const app = await startPlaying();
  app.player.setStatusEventFault({ delayMs: 700, repeatCount: 3 });

  await app.advanceTime(TRACK_DURATION_MS + 10_000);

  expect([app.getTitle(), app.playback.getPositionMs()]).toEqual(['B', 10_000]);
});

test('three skips in one run load only the last track', async () => {
  const app = await startPlaying();
  const loadedUris = new Set();
  app.player.addOutputListener(({ activeUri, gain }) => gain > 0 && loadedUris.add(activeUri));

  for (let count = 0; count < 3; count += 1) app.playback.skipToNext();
  await app.settle();

  expect(app.getAudibleSource()).toBe('D');
  expect(loadedUris.size).toBe(1);
});

test('an unplugged headset pauses playback', async () => {
  const app = await startPlaying();

  app.player.unplugHeadset();
  await app.settle();

  expect(app.getState().status).toBe('paused');
});

test('a slow USB copy silences the previous track and holds the wake lock until it ends', async () => {
  const app = await startPlayback(['A', 'usb-B']);
  await app.playTitles(['A']);
  const finishCopy = app.mediaLibrary.stallOperation('copy');

  await app.playTitles(['usb-B']);
  expect([app.getAudibleSource(), app.player.isWakeLockHeld()]).toEqual([null, true]);

  finishCopy();
  await app.settle();
  expect([app.getAudibleSource(), app.player.isWakeLockHeld()]).toEqual(['usb-B', false]);
});

test('the notification shows the artwork of the current track', async () => {
  const app = await startPlayback();
  const artwork = { uri: 'file:///cache/a.jpg', dominantColor: '#336699' };
  app.mediaLibrary.updateFile(getTrackId('A'), { artwork });
  await app.library.rescanLibrary();

  await app.playTitles(['A']);

  expect(app.player.getNotification().artworkUri).toBe(artwork.uri);
});

test('showFileNames changes the title in the store and the notification', async () => {
  const app = await startPlaying();

  await app.settings.updateSettings({ showFileNames: true });
  await app.settle();

  expect([app.getTitle(), app.player.getNotification().title]).toEqual(['A.mp3', 'A.mp3']);
});

test('a language change reaches the notification', async () => {
  const app = await startPlaying();

  await app.settings.updateSettings({ language: 'uk' });
  await app.settle();

  expect(app.player.getNotification().languageTag).toBe('uk');
});

test('one rejected native call is retried', async () => {
  const app = await startPlaying();

  app.player.failNextCalls(1);
  app.playback.pause();
  await app.settle();

  expect(app.player.getNotification()).toMatchObject({ title: 'A', isPlaying: false });
});

test('native calls that keep failing stop playback with a notice, and play recovers', async () => {
  const app = await startPlayback();

  app.player.failNextCalls(Infinity);
  await app.playTitles(['A']);
  expect(app.getState().status).toBe('paused');
  expect(app.getNotice().messageKey).toBe('playback.playerFailed');

  app.player.failNextCalls(0);
  app.playback.play();
  await app.advanceTime(1000);
  expect([app.getAudibleSource(), app.player.getOutput().gain]).toEqual(['A', 1]);
});
