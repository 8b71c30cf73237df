import { screen } from '@testing-library/react-native';

import { playSecondDemoTrack } from '../../../../tests/support/demoAlbum';
import { focusControl } from '../../../../tests/support/focusControl';
import { renderApp } from '../../../../tests/support/renderApp';

async function renderPlayingApp(path = '/') {
  const app = await renderApp({ path, prepareServices: playSecondDemoTrack });
  return { ...app, getPlaybackState: app.services.playback.store.getState };
}

test.each([
  ['Space', { isPlayIntended: false }],
  ['Ctrl+ArrowRight', { currentIndex: 2 }],
  ['Ctrl+ArrowLeft', { currentIndex: 0 }],
  ['S', { isShuffled: true }],
  ['R', { repeatMode: 'all' }],
])('%s changes the playback state to %j', async (key, expectedState) => {
  const app = await renderPlayingApp();

  await app.pressKey(key);

  expect(app.getPlaybackState()).toMatchObject(expectedState);
});

test.each([
  ['ArrowRight', 65_000],
  ['ArrowLeft', 55_000],
])('%s seeks from 60000 ms to %i ms', async (key, expectedPositionMs) => {
  const app = await renderPlayingApp();
  await app.runAction(() => app.services.playback.seekTo(60_000));

  await app.pressKey(key);

  expect(app.services.playback.getPositionMs()).toBe(expectedPositionMs);
});

test.each([
  ['ArrowUp', 1],
  ['ArrowDown', -1],
])('%s changes the system volume by %i step', async (key, expectedChange) => {
  const app = await renderPlayingApp();
  const initialStep = app.platform.systemVolume.getLevel().step;

  await app.pressKey(key);

  expect(app.platform.systemVolume.getLevel().step).toBe(initialStep + expectedChange);
});

test.each([
  ['Ctrl+1', 'Player'],
  ['Ctrl+2', 'Folders'],
  ['Ctrl+3', 'Lists'],
  ['Ctrl+4', 'Radio'],
  ['Ctrl+5', 'Settings'],
])('%s selects the %s tab', async (key, name) => {
  const app = await renderPlayingApp(name === 'Settings' ? '/' : '/settings');

  await app.pressKey(key);

  expect(screen.getByRole('tab', { name, selected: true })).toBeTruthy();
});

test('Ctrl+F opens the search, and Escape goes back from its focused field', async () => {
  const app = await renderPlayingApp('/directories');

  await app.pressKey('Ctrl+F');
  expect(screen.getByDisplayValue('')).toBeTruthy();
  app.platform.keyboardInput.setTextFieldFocused(true);
  await app.pressKey('Escape');

  expect(screen.queryByDisplayValue('')).toBeNull();
});

test('Ctrl+F closes the Queue before it opens the search', async () => {
  const app = await renderPlayingApp();
  await app.pressControl('Queue');

  await app.pressKey('Ctrl+F');

  expect(screen.getByDisplayValue('')).toBeTruthy();
  expect(screen.queryByLabelText('Save as list', { includeHiddenElements: true })).toBeNull();
});

test('Escape on the first screen has no effect', async () => {
  const app = await renderPlayingApp();

  await app.pressKey('Escape');

  expect(screen.getByRole('tab', { name: 'Player', selected: true })).toBeTruthy();
});

test('a focused volume slider keeps ArrowRight, so the position stays', async () => {
  const app = await renderPlayingApp();
  const initialStep = app.platform.systemVolume.getLevel().step;
  await focusControl(screen.getByLabelText('Volume'));

  await app.pressKey('ArrowRight');

  expect(app.platform.systemVolume.getLevel().step).toBe(initialStep + 1);
  expect(app.services.playback.getPositionMs()).toBe(0);
});

test.each(['ArrowDown', 'Ctrl+2'])('%s is not consumed while a menu is open', async (key) => {
  const app = await renderPlayingApp('/queue');

  await app.pressControl('Options for Cast Off');

  expect(app.platform.keyboardInput.pressKey(key)).toBe(false);
});
