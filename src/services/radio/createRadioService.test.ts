import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { createFakeNetworkMonitor } from '../../../dev/fakes/createFakeNetworkMonitor';
import { createFakeRadioDirectory } from '../../../dev/fakes/createFakeRadioDirectory';
import { createFakeScheduler } from '../../../dev/fakes/createFakeScheduler';
import { createNoticeService } from '../notices/createNoticeService';
import { createStorageService } from '../storage/createStorageService';
import { createRadioService } from './createRadioService';
import { MAX_SAVED_STATION_COUNT, radioBackupSchema } from './RadioRecord';
import { createTestStation, getNames } from './testing/createTestStation';

const [A, B, C] = ['A', 'B', 'C'].map((name) => createTestStation(name));
const INPUT = { name: 'Campus', streamUrl: 'http://example.test/campus' };
let keyValueStore;
let storage;
let notices;
let radio;

const getFavouriteNames = () => getNames(radio.store.getState().favourites);
const getCustomStations = () => radio.store.getState().customStations;
const pressUndo = () => notices.store.getState().notice.action.onPress();
const createStations = (length, fields?) =>
  Array.from({ length }, (_, index) => createTestStation(`Station ${index}`, fields));

function startService() {
  const scheduler = createFakeScheduler();
  notices = createNoticeService();
  storage = createStorageService({ keyValueStore, scheduler, notices });
  const networkMonitor = createFakeNetworkMonitor();
  const radioDirectory = createFakeRadioDirectory(scheduler);
  radio = createRadioService({ storage, notices, scheduler, networkMonitor, radioDirectory });
}

async function addFavourites(...stations) {
  for (const station of stations) await radio.toggleFavourite(station);
}

async function addFavouriteCustomStation() {
  await radio.saveCustomStation(INPUT);
  const [station] = getCustomStations();
  await radio.toggleFavourite(station);
  return station;
}

beforeEach(async () => {
  keyValueStore = createFakeKeyValueStore(new Map());
  startService();
  await radio.restoreState();
});

describe('favourites', () => {
  test('a moved favourite keeps its index after a restart', async () => {
    await addFavourites(A, B, C);
    await radio.moveFavourite(0, 2);
    await storage.waitUntilIdle();
    startService();
    await radio.restoreState();
    expect(getFavouriteNames()).toEqual(['B', 'C', 'A']);
  });

  test('a star pressed before the restore adds to the stored favourites', async () => {
    await addFavourites(A);
    await storage.waitUntilIdle();
    startService();
    await radio.toggleFavourite(B);
    expect(getFavouriteNames()).toEqual(['A', 'B']);
  });

  test('toggling a favourite again removes it', async () => {
    await addFavourites(A, B, A);
    expect(getFavouriteNames()).toEqual(['B']);
  });

  test('Undo returns a removed favourite to its index', async () => {
    await addFavourites(A, B, C, B);
    pressUndo();
    expect(getFavouriteNames()).toEqual(['A', 'B', 'C']);
  });

  test('a favourite past the limit is refused with a notice', async () => {
    const favourites = createStations(MAX_SAVED_STATION_COUNT);
    await radio.mergeBackupData({ favourites, customStations: [] });
    await radio.toggleFavourite(A);
    expect(getFavouriteNames()).not.toContain('A');
    expect(notices.store.getState().notice.messageKey).toBe('radio.limitReached');
  });
});

describe('custom stations', () => {
  test('surrounding spaces and an upper-case scheme are normalized', async () => {
    await radio.saveCustomStation({ name: ' Campus ', streamUrl: ' HTTP://example.test/campus ' });
    expect(getCustomStations()).toMatchObject([{ ...INPUT, source: 'custom' }]);
  });

  test('a blank name and an ftp URL return both errors and save nothing', async () => {
    const errors = await radio.saveCustomStation({ name: ' ', streamUrl: 'ftp://x' });
    expect(errors).toEqual({ name: 'empty', streamUrl: 'unsupportedScheme' });
    expect(getCustomStations()).toEqual([]);
  });

  test('a URL that another custom station has is refused', async () => {
    await radio.saveCustomStation(INPUT);
    expect(await radio.saveCustomStation(INPUT)).toEqual({ streamUrl: 'duplicate' });
  });

  test('two stations added in one millisecond get different ids', async () => {
    await radio.saveCustomStation(INPUT);
    await radio.saveCustomStation({ name: 'Other', streamUrl: A.streamUrl });
    expect(new Set(getCustomStations().map((station) => station.id)).size).toBe(2);
  });

  test('a station past the limit is refused', async () => {
    const customStations = createStations(MAX_SAVED_STATION_COUNT, { source: 'custom' });
    await radio.mergeBackupData({ favourites: [], customStations });
    expect(await radio.saveCustomStation(INPUT)).toEqual({ streamUrl: 'limitReached' });
  });

  test('an edit also renames the favourite', async () => {
    const { id } = await addFavouriteCustomStation();
    await radio.saveCustomStation({ ...INPUT, name: 'Uni' }, id);
    expect([getNames(getCustomStations()), getFavouriteNames()]).toEqual([['Uni'], ['Uni']]);
  });

  test('an edit and a deletion each reach the listener', async () => {
    const station = await addFavouriteCustomStation();
    const listener = jest.fn();
    radio.addCustomStationListener(listener);
    await radio.saveCustomStation({ ...INPUT, name: 'Uni' }, station.id);
    await radio.deleteCustomStation(station.id);
    expect(listener.mock.calls.flat()).toEqual([
      { type: 'edited', station: { ...station, name: 'Uni' } },
      { type: 'deleted', stationId: station.id },
    ]);
  });

  test('a deletion also removes the favourite', async () => {
    await radio.deleteCustomStation((await addFavouriteCustomStation()).id);
    expect(radio.getBackupData()).toEqual({ favourites: [], customStations: [] });
  });

  test('Undo restores a deleted station and its favourite', async () => {
    const station = await addFavouriteCustomStation();
    await radio.deleteCustomStation(station.id);
    pressUndo();
    expect(radio.getBackupData()).toEqual({ favourites: [station], customStations: [station] });
  });
});

describe('backup', () => {
  test('a merge appends new favourites before it resolves and keeps the others', async () => {
    await addFavourites(A, B);
    void radio.mergeBackupData({ favourites: [C, A], customStations: [] });
    expect(getFavouriteNames()).toEqual(['A', 'B', 'C']);
  });

  test('an imported favourite with the URL of a custom station becomes that station', async () => {
    await radio.saveCustomStation(INPUT);
    const [station] = getCustomStations();
    const imported = { ...station, id: 'custom:1', name: 'Imported' };
    await radio.mergeBackupData({ favourites: [imported], customStations: [imported] });
    expect(radio.getBackupData()).toEqual({ favourites: [station], customStations: [station] });
  });

  test('canMergeBackupData is false when the result would pass the limit', async () => {
    await addFavourites(A);
    const favourites = createStations(MAX_SAVED_STATION_COUNT);
    expect(radio.canMergeBackupData({ favourites, customStations: [] })).toBe(false);
  });

  test('the backup schema rejects a file URL', () => {
    const favourites = [{ ...A, streamUrl: 'file:///music/a.mp3' }];
    expect(radioBackupSchema.safeParse({ favourites, customStations: [] }).success).toBe(false);
  });
});
