import { createAndroidRingtoneAdapter } from './createAndroidRingtoneAdapter';
import { createFakeNativeSystemControls } from './testing/createFakeNativeSystemControls';

const { Ringtone } = createFakeNativeSystemControls();
globalThis.expo.modules.Ringtone = Ringtone;

const adapter = createAndroidRingtoneAdapter();
const source = { uri: 'content://media/1a2b-3c4d/audio/media/9', fileName: 'Low Tide.mp3' };

test.each([true, false])('hasPermission is %s when canWriteSettings is', (canWrite) => {
  Ringtone.canWriteSettings.mockReturnValueOnce(canWrite);

  expect(adapter.hasPermission()).toBe(canWrite);
});

test('openPermissionScreen opens the write settings screen', async () => {
  await adapter.openPermissionScreen();

  expect(Ringtone.openWriteSettingsScreen).toHaveBeenCalledTimes(1);
});

test.each([true, false])('setRingtone passes isRemovable=%s as shouldCopy', async (isRemovable) => {
  await adapter.setRingtone({ ...source, isRemovable });

  expect(Ringtone.setRingtone).toHaveBeenLastCalledWith(source.uri, source.fileName, isRemovable);
});
