import { createDemoPlatform, startServices } from '../../tests/support/startServices';
import { createServices } from './createServices';
import { getRecordKey } from './storage/loadRecord';

function startWithFailingEffectsRestore() {
  const platform = createDemoPlatform();
  platform.audioEffects.getEqualizerLayout = () => {
    throw new Error('The native module is not registered');
  };
  return startServices(platform);
}

test('an exception in the restore of the effects leaves the later services restored', async () => {
  const { library, radio } = await startWithFailingEffectsRestore();

  expect(radio.store.getState().isRestored).toBe(true);
  expect(library.store.getState().hasScanned).toBe(true);
});

test('an exception in a restore shows an error notice', async () => {
  const { notices } = await startWithFailingEffectsRestore();

  expect(notices.store.getState().notice).toEqual({
    messageKey: 'storage.readFailed',
    isError: true,
  });
});

test('playback is restored while the playlists are still being read', async () => {
  const platform = createDemoPlatform();
  const { readValues } = platform.keyValueStore;
  platform.keyValueStore.readValues = (keys) =>
    keys.includes(getRecordKey('playlists')) ? new Promise(() => undefined) : readValues(keys);

  const { playback } = createServices(platform);
  await platform.scheduler.advanceTime(0);

  expect(playback.store.getState().isRestored).toBe(true);
});
