import { readFileSync } from 'node:fs';

import { createWidgetSnapshot } from '../../services/widget/createWidgetSnapshot';
import { createAndroidHomeWidget } from './createAndroidHomeWidget';
import { createFakeNativeHomeWidget } from './testing/createFakeNativeHomeWidget';

const KOTLIN_SNAPSHOT_PATH =
  'modules/home-widget/android/src/main/java/app/foldtone/homewidget/WidgetSnapshot.kt';

const nativeModule = Object.assign(
  new globalThis.expo.NativeModule(),
  createFakeNativeHomeWidget(),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.requireMock('expo').requireNativeModule.mockReturnValue(nativeModule);

const snapshot = createWidgetSnapshot({
  playbackState: { nowPlaying: null, isPlayIntended: false, isShuffled: false },
  artworkUri: '',
  colorSettings: { theme: 'system', accentColor: null },
  translate: (key) => key,
});

test('writeSnapshot passes the snapshot as JSON', async () => {
  await createAndroidHomeWidget().writeSnapshot(snapshot);

  expect(JSON.parse(nativeModule.writeSnapshot.mock.lastCall[0])).toEqual(snapshot);
});

test('WidgetSnapshot.kt reads exactly the keys that a snapshot holds', () => {
  const kotlinSource = readFileSync(KOTLIN_SNAPSHOT_PATH, 'utf8');
  const kotlinKeys = [...kotlinSource.matchAll(/json\.get\w+\("(\w+)"\)/g)].map(([, key]) => key);

  const snapshotKeys = [snapshot, snapshot.labels, snapshot.dayPalette].flatMap(Object.keys);

  expect(kotlinKeys.sort()).toEqual(snapshotKeys.sort());
});

test('a shuffle listener receives onShufflePress until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createAndroidHomeWidget().addShuffleListener(listener);

  nativeModule.emit('onShufflePress');
  unsubscribe();
  nativeModule.emit('onShufflePress');

  expect(listener).toHaveBeenCalledTimes(1);
});
