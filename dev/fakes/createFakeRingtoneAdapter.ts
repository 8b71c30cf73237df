import type { RingtoneAdapter, RingtoneSource } from '../../src/platform/RingtoneAdapter';

export interface FakeRingtoneAdapter extends RingtoneAdapter {
  state: {
    hasPermission: boolean;
    permissionScreenOpenCount: number;
    ringtone: RingtoneSource | null;
    /** While set, `openPermissionScreen` and `setRingtone` reject with it. */
    error: Error | null;
  };
}

export function createFakeRingtoneAdapter(): FakeRingtoneAdapter {
  const state: FakeRingtoneAdapter['state'] = {
    hasPermission: false,
    permissionScreenOpenCount: 0,
    ringtone: null,
    error: null,
  };
  return {
    state,
    hasPermission: () => state.hasPermission,
    async openPermissionScreen() {
      if (state.error) throw state.error;
      state.permissionScreenOpenCount += 1;
    },
    async setRingtone(source) {
      if (state.error) throw state.error;
      if (!state.hasPermission) throw new Error('SecurityException: WRITE_SETTINGS is not granted');
      state.ringtone = source;
    },
  };
}
