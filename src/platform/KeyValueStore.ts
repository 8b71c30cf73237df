export type KeyValueEntry = [key: string, value: string];

export interface KeyValueStore {
  /** Returns one value a key, in order, and null for an absent key. Rejects on a value over 2 MB. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Writes all entries or none. */
  writeEntries(entries: readonly KeyValueEntry[]): Promise<void>;
}
