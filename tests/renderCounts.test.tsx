import { screen } from '@testing-library/react-native';

import * as appTextModule from '../src/components/AppText';
import * as listRowModule from '../src/components/list/ListRow';
import * as touchableModule from '../src/components/Touchable';
import { DEMO_ALBUM_PATH, getDirectoryPath, playSecondDemoTrack } from './support/demoAlbum';
import { renderApp } from './support/renderApp';
import { createDemoPlatform } from './support/startServices';

const LONG_DIRECTORY_ID = 'internal/Long';
const MAX_MOUNTED_ROW_COUNT = 120;

// Every row, text and control renders through these components, so their calls count the renders.
const listRowSpy = jest.spyOn(listRowModule, 'ListRow');
const appTextSpy = jest.spyOn(appTextModule, 'AppText');
const touchableSpy = jest.spyOn(touchableModule, 'Touchable');

function listRenderedValues(spy, propName) {
  return [...new Set(spy.mock.calls.map(([props]) => props[propName]))].sort();
}

function createPlatformWithLongDirectory() {
  const platform = createDemoPlatform();
  platform.mediaLibrary.addFiles(
    Array.from({ length: 10_000 }, (_, index) => ({ relativePath: `Long/Track ${index}.mp3` })),
  );
  return platform;
}

describe.each([
  ['the Queue', '/queue'],
  ['a directory', DEMO_ALBUM_PATH],
])('in %s', (_name, path) => {
  test('a track change re-renders the previous and the new current row only', async () => {
    const app = await renderApp({ path, prepareServices: playSecondDemoTrack });
    listRowSpy.mockClear();

    await app.runAction(() => app.services.playback.skipToNext());

    expect(listRenderedValues(listRowSpy, 'title')).toEqual(['Copper Sky', 'Salt and Rope']);
  });

  test('progress ticks re-render no row', async () => {
    const app = await renderApp({ path, prepareServices: playSecondDemoTrack });
    listRowSpy.mockClear();

    await app.advanceTime(3000);

    expect(app.services.playback.progressStore.getState().positionMs).toBeGreaterThan(0);
    expect(listRowSpy).not.toHaveBeenCalled();
  });
});

test('in the Player, progress ticks re-render only the position slider and the times', async () => {
  const app = await renderApp({ prepareServices: playSecondDemoTrack });
  appTextSpy.mockClear();
  touchableSpy.mockClear();

  await app.advanceTime(3000);

  const texts = listRenderedValues(appTextSpy, 'children');
  expect(texts).toContain('0:03');
  expect(texts.filter((text) => !/^\d+:\d\d$/.test(text))).toEqual([]);
  expect(listRenderedValues(touchableSpy, 'label')).toEqual([expect.stringMatching(/position/i)]);
});

test('a directory of 10,000 tracks mounts only the rows near the viewport', async () => {
  await renderApp({
    path: getDirectoryPath(LONG_DIRECTORY_ID),
    platform: createPlatformWithLongDirectory(),
  });

  expect(screen.getAllByLabelText(/^Track \d+, /).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a queue of 10,000 items mounts only the rows near the current item', async () => {
  await renderApp({
    path: '/queue',
    platform: createPlatformWithLongDirectory(),
    prepareServices({ library, playback }) {
      const trackIds = library.store.getState().catalog.getDirectoryTrackIds(LONG_DIRECTORY_ID);
      playback.playTracks(trackIds, { source: { kind: 'directory' }, startIndex: 7000 });
    },
  });

  expect(screen.getByLabelText(/^Track 7000, .*Now playing$/)).toBeTruthy();
  expect(screen.getAllByLabelText(/^Track \d+, /).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
