import { getNativeRingtone } from '../../../modules/system-controls/RingtoneModule';
import type { RingtoneAdapter } from '../RingtoneAdapter';

export function createAndroidRingtoneAdapter(): RingtoneAdapter {
  const nativeRingtone = getNativeRingtone();
  return {
    hasPermission: () => nativeRingtone.canWriteSettings(),
    openPermissionScreen: () => nativeRingtone.openWriteSettingsScreen(),
    setRingtone: ({ uri, fileName, isRemovable }) =>
      nativeRingtone.setRingtone(uri, fileName, isRemovable),
  };
}
