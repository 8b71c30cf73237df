import { NativeModules } from 'react-native';

import { createFakeNativeAsyncStorage } from './testing/createFakeNativeAsyncStorage';

const nativeStorage = createFakeNativeAsyncStorage();
NativeModules.RNCAsyncStorage = nativeStorage;
const store = jest.requireActual('./createAndroidKeyValueStore').createAndroidKeyValueStore();

beforeEach(() => {
  nativeStorage.values.clear();
  jest.clearAllMocks();
});

test('readValues returns values in key order, with null for an absent key', async () => {
  nativeStorage.values.set('first', '1').set('empty', '');

  await expect(store.readValues(['first', 'absent', 'empty'])).resolves.toEqual(['1', null, '']);
});

test('writeEntries writes all entries in one transaction', async () => {
  const entries = [
    ['queue', '[]'],
    ['position', '0'],
  ];

  await store.writeEntries(entries);

  expect(nativeStorage.multiSet.mock.calls).toEqual([[entries, expect.any(Function)]]);
});

test('writeEntries resolves for no entries', async () => {
  await expect(store.writeEntries([])).resolves.toBeUndefined();
});

test('readValues rejects when the database cannot be opened', async () => {
  nativeStorage.multiGet.mockImplementationOnce((_, callback) =>
    callback({ message: 'Database Error' }, null),
  );

  await expect(store.readValues(['queue'])).rejects.toThrow('Database Error');
});

test('writeEntries rejects when the disk is full', async () => {
  nativeStorage.multiSet.mockImplementationOnce((_, callback) =>
    callback({ message: 'database or disk is full' }),
  );

  await expect(store.writeEntries([['queue', '[]']])).rejects.toThrow('disk is full');
});
