import { screen } from '@testing-library/react-native';

import { redirectSystemPath } from '../../app/+native-intent';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { renderApp } from '../support/renderApp';
import { createDemoPlatform, startServices } from '../support/startServices';

const FILE_URI = 'content://com.example.files/document/primary%3AInbox%2Fmemo.mp3';

function createPlatformWithFile() {
  const platform = createDemoPlatform();
  platform.mediaLibrary.addExternalFile(FILE_URI, { fileName: 'Memo.mp3', sizeBytes: 1000 });
  return platform;
}

test('a file that starts the app plays on the Player without the storage permission', async () => {
  const platform = createPlatformWithFile();
  platform.mediaLibrary.setPermission('denied');
  platform.externalFileSource.openFile(FILE_URI);

  await renderApp({ platform, path: redirectSystemPath({ path: FILE_URI }) });

  expect(platform.audioPlayer.getOutput()).toMatchObject({ activeUri: FILE_URI, isPlaying: true });
  expect(screen.getByText('Memo')).toBeOnTheScreen();
});

test('a file opened during playback replaces the playing track', async () => {
  const { platform, pressControl, runAction } = await renderApp({
    platform: createPlatformWithFile(),
  });
  await pressControl('Shuffle all');

  await runAction(() => platform.externalFileSource.openFile(FILE_URI));

  expect(platform.audioPlayer.getOutput()).toMatchObject({ activeUri: FILE_URI, isPlaying: true });
});

test('an unreadable file shows a notice and leaves the playing track alone', async () => {
  const { platform, services, pressControl, runAction } = await renderApp();
  await pressControl('Shuffle all');
  const output = platform.audioPlayer.getOutput();

  await runAction(() => platform.externalFileSource.openFile(FILE_URI));

  expect(platform.audioPlayer.getOutput()).toEqual(output);
  expect(services.notices.store.getState().notice.messageKey).toBe(
    'library.externalFileUnreadable',
  );
});

test('an opened file is not in the queue after a restart', async () => {
  const platform = createPlatformWithFile();
  platform.externalFileSource.openFile(FILE_URI);
  const { playback } = await startServices(platform);
  expect(playback.store.getState().items).toHaveLength(1);

  const keyValueStore = createFakeKeyValueStore(new Map(platform.keyValueStore.values));
  const restarted = await startServices({ ...createPlatformWithFile(), keyValueStore });

  expect(restarted.playback.store.getState()).toMatchObject({ items: [], nowPlaying: null });
});

test('a link of the app keeps its path', () => {
  expect(redirectSystemPath({ path: 'foldtone://queue' })).toBe('foldtone://queue');
});
