/** AsyncStorage's Android module. Install it as `NativeModules.RNCAsyncStorage`. */
export function createFakeNativeAsyncStorage() {
  const values = new Map<string, string>();
  return {
    values,
    // SQLite returns the rows in no particular order.
    multiGet: jest.fn((keys, callback) => {
      callback(null, keys.map((key) => [key, values.get(key) ?? null]).reverse());
    }),
    multiSet: jest.fn((entries, callback) => {
      for (const [key, value] of entries) values.set(key, value);
      callback();
    }),
  };
}
