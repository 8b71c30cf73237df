import { fireEvent, screen } from '@testing-library/react-native';

import { playDemoAlbum } from '../../../../tests/support/demoAlbum';
import { renderApp } from '../../../../tests/support/renderApp';

const renderPlaying = (path = '/') => renderApp({ path, prepareServices: playDemoAlbum });

const adjustSlider = (app, label, actionName) =>
  app.runAction(() =>
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } }),
  );

test('Shuffle all on the empty Player plays the whole library shuffled', async () => {
  const app = await renderApp();
  await app.pressControl('Shuffle all');
  const { items, isShuffled, status } = app.services.playback.store.getState();
  expect([items.length, isShuffled, status]).toEqual([31, true, 'playing']);
});

test('the Player shows title, artist, album and the source', async () => {
  await renderPlaying();
  expect(screen.getByText('Cast Off')).toBeOnTheScreen();
  expect(screen.getByText('Paper Lanterns · Late Ferry')).toBeOnTheScreen();
  expect(screen.getByText('Playing from folder')).toBeOnTheScreen();
});

test('while playing, the spoken position changes only with the minute', async () => {
  const app = await renderPlaying();
  await app.advanceTime(87_500);
  expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({
    text: '1 minute of 3 minutes 6 seconds',
  });
});

test('while paused, the exact position is spoken in words', async () => {
  const app = await renderPlaying();
  await app.advanceTime(87_500);
  await app.pressControl('Pause');
  expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({
    text: '1 minute 27 seconds of 3 minutes 6 seconds',
  });
});

test('incrementing the position seeks 5 s forward', async () => {
  const app = await renderPlaying();
  await adjustSlider(app, 'Position', 'increment');
  expect(app.services.playback.getPositionMs()).toBe(5000);
});

test('decrementing the volume slider lowers the system volume by one step', async () => {
  const app = await renderPlaying();
  await adjustSlider(app, 'Volume', 'decrement');
  expect(app.platform.systemVolume.getLevel().step).toBe(8);
});

test('the volume slider follows the system volume', async () => {
  const app = await renderPlaying();
  await app.runAction(() => app.platform.systemVolume.setStep(3));
  expect(screen.getByLabelText('Volume')).toHaveAccessibilityValue({ now: 3, text: '20%' });
});

test('the repeat button goes from off through all to one', async () => {
  const app = await renderPlaying();
  await app.pressControl('Repeat: off');
  await app.pressControl('Repeat: all');
  expect(screen.getByLabelText('Repeat: this track')).toBeOnTheScreen();
});

test('the analyzer switch in the menu stores the setting', async () => {
  const app = await renderPlaying();
  await app.pressControl('Player options');
  await app.pressControl('Spectrum analyzer');
  expect(app.services.settings.store.getState().settings.analyzerVisible).toBe(false);
});

test('the mini player is absent on the Player', async () => {
  await renderPlaying();
  expect(screen.queryByLabelText(/^Open the Player/)).toBeNull();
});

test.each(['/settings', '/effects'])('the mini player on %s opens the Player', async (path) => {
  const app = await renderPlaying(path);
  await app.pressControl('Open the Player: Cast Off, Paper Lanterns');
  expect(screen.getByLabelText('Position')).toBeOnTheScreen();
});

test('the source follows the rename of its playlist', async () => {
  const app = await renderApp({
    path: '/playlists',
    prepareServices: ({ library, playlists }) =>
      playlists.createPlaylist('Run', library.store.getState().catalog.getVisibleTrackIds()),
  });
  for (const label of [/^Run,/, 'Play list', 'Player']) await app.pressControl(label);
  const [{ id }] = app.services.playlists.store.getState().playlists;
  await app.runAction(() => app.services.playlists.renamePlaylist(id, 'Jog'));
  expect(screen.getByText('Jog')).toBeOnTheScreen();
});

test('a running sleep timer stays reachable after the queue is cleared', async () => {
  const app = await renderPlaying();
  await app.pressControl('Sleep timer');
  await app.pressControl(/^15/);
  await app.pressKey('Escape');
  await app.runAction(app.services.playback.clearQueue);
  expect(screen.getByLabelText(/^Sleep timer, /)).toBeOnTheScreen();
});
