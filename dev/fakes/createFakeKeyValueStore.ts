import type { KeyValueEntry, KeyValueStore } from '../../src/platform/KeyValueStore';

/** The size of Android's CursorWindow, which must hold a whole row. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export interface FakeKeyValueStore extends KeyValueStore {
  /** Pass a copy to a new fake to simulate a restart. */
  values: Map<string, string>;
  unreadableKeys: Set<string>;
  setWritesFailing(isFailing: boolean): void;
  /** `listener` runs after each committed write. */
  setWriteListener(listener: (entries: readonly KeyValueEntry[]) => void): void;
  getWriteCount(): number;
}

function exceedsCursorWindow(value: string): boolean {
  const MAX_BYTES_PER_CODE_UNIT = 3;
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_READABLE_BYTES) return false;
  return new TextEncoder().encode(value).length > MAX_READABLE_BYTES;
}

export function createFakeKeyValueStore(values = new Map<string, string>()): FakeKeyValueStore {
  const unreadableKeys = new Set<string>();
  let areWritesFailing = false;
  let writeCount = 0;
  let writeListener: ((entries: readonly KeyValueEntry[]) => void) | undefined;

  function readValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (unreadableKeys.has(key)) throw new Error(`disk I/O error reading key=${key}`);
    if (value !== null && exceedsCursorWindow(value)) {
      throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
    }
    return value;
  }

  return {
    values,
    unreadableKeys,
    getWriteCount: () => writeCount,
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    setWriteListener(listener) {
      writeListener = listener;
    },
    readValues: async (keys) => keys.map(readValue),
    async writeEntries(entries) {
      if (areWritesFailing) throw new Error('database or disk is full');
      for (const [key, value] of entries) values.set(key, value);
      writeCount += 1;
      writeListener?.(entries);
    },
  };
}
