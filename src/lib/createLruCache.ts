export interface LruCache<Key, Value> {
  /** Marks the entry as the most recently used. */
  getValue(key: Key): Value | undefined;
  /** Evicts the least recently used entry when the cache is full. */
  setValue(key: Key, value: Value): void;
}

export function createLruCache<Key, Value>(maxCount: number): LruCache<Key, Value> {
  /** In order of use, the least recent first. */
  const values = new Map<Key, Value>();

  function setValue(key: Key, value: Value): void {
    values.delete(key);
    values.set(key, value);
    if (values.size > maxCount) values.delete(values.keys().next().value as Key);
  }

  return {
    setValue,
    getValue(key) {
      const value = values.get(key);
      if (value !== undefined) setValue(key, value);
      return value;
    },
  };
}
