import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../KeyValueStore';

export function createAndroidKeyValueStore(): KeyValueStore {
  return {
    async readValues(keys) {
      const entries = await AsyncStorage.multiGet(keys);
      return entries.map(([, value]) => value ?? null);
    },
    async writeEntries(entries) {
      // multiSet throws on an empty array.
      if (entries.length === 0) return;
      try {
        await AsyncStorage.multiSet([...entries]);
      } catch (reason) {
        // A database failure rejects with an array of errors.
        throw Array.isArray(reason) ? reason[0] : reason;
      }
    },
  };
}
