import { generateIcecastXml } from '../../../dev/generateIcecastXml';
import {
  CACHE_LIFETIME_MS,
  createIcecastDirectory,
  ICECAST_DIRECTORY_URL,
  MAX_DIRECTORY_BYTE_COUNT,
  PROGRESS_INTERVAL_MS,
} from './createIcecastDirectory';
import { STATION_CACHE_FILE_NAME } from './createStationCache';
import { SLICE_BYTE_COUNT } from './downloadText';
import {
  createDirectoryDependencies,
  formatJazzDirectory,
  formatJazzEntry,
} from './testing/createDirectoryDependencies';
import { getNames } from './testing/createTestStation';

let dependencies;
let directory;

const setReply = (response) => dependencies.httpClient.setResponse(ICECAST_DIRECTORY_URL, response);
const findJazzNames = () => getNames(directory.searchStations('jazz', null));
const getStatus = () => directory.store.getState();
const getRequestCount = () => dependencies.httpClient.requestedUrls.length;

/** Caches a directory with the station "Old", then restarts `ageMs` later. */
async function restartWithCache(ageMs) {
  setReply({ body: formatJazzDirectory('Old') });
  await directory.loadStations();
  dependencies.scheduler.skipWallClock(ageMs);
  dependencies.httpClient.requestedUrls.length = 0;
  setReply({ body: formatJazzDirectory('New') });
  directory = createIcecastDirectory(dependencies);
}

beforeEach(() => {
  dependencies = createDirectoryDependencies();
  directory = createIcecastDirectory(dependencies);
});

describe('without a cache', () => {
  test('stations and progress appear before the download ends', async () => {
    const body = `<directory>${formatJazzEntry('Early')}`;
    setReply({ body, contentLength: body.length * 4, isEndless: true });
    void directory.loadStations();
    await dependencies.scheduler.advanceTime(PROGRESS_INTERVAL_MS);
    expect(findJazzNames()).toEqual(['Early']);
    expect(getStatus().progress).toEqual({ stationCount: 1, fraction: 0.25 });
  });

  test('two concurrent loads share one request', async () => {
    setReply({ body: formatJazzDirectory('A') });
    await Promise.all([directory.loadStations(), directory.loadStations()]);
    expect(getRequestCount()).toBe(1);
  });

  test('a body that arrives as one chunk is parsed in slices', async () => {
    const body = generateIcecastXml({ seed: 1, stationCount: 2000 });
    setReply({ body });
    dependencies.fileStore.setWritesFailing(true);
    const yieldSpy = jest.spyOn(dependencies.scheduler, 'yieldToEventLoop');
    await directory.loadStations();
    expect(yieldSpy).toHaveBeenCalledTimes(Math.floor(Buffer.byteLength(body) / SLICE_BYTE_COUNT));
  });

  test('a character that spans two chunks stays intact', async () => {
    const bytes = new TextEncoder().encode(formatJazzDirectory('音乐'));
    setReply({ body: [...bytes].map((byte) => Uint8Array.of(byte)) });
    await directory.loadStations();
    expect(findJazzNames()).toEqual(['音乐']);
  });

  test('a stated length past the limit fails before the body is read', async () => {
    setReply({ body: formatJazzDirectory('A'), contentLength: MAX_DIRECTORY_BYTE_COUNT + 1 });
    await directory.loadStations();
    expect([getStatus().error, findJazzNames()]).toEqual(['failed', []]);
  });

  test('a body of unknown length fails as soon as it passes the limit', async () => {
    const body = [formatJazzDirectory('A'), new Uint8Array(MAX_DIRECTORY_BYTE_COUNT)];
    setReply({ body, isEndless: true });
    await directory.loadStations();
    expect(getStatus().error).toBe('failed');
    expect(dependencies.httpClient.getOpenConnectionCount()).toBe(0);
  });

  test('a failing cache write leaves the stations searchable without an error', async () => {
    setReply({ body: formatJazzDirectory('A') });
    dependencies.fileStore.setWritesFailing(true);
    await directory.loadStations();
    expect([getStatus().error, findJazzNames()]).toEqual([null, ['A']]);
  });

  test('no timer remains after a download', async () => {
    setReply({ body: formatJazzDirectory('A') });
    await directory.loadStations();
    expect(dependencies.scheduler.getTimerCount()).toBe(0);
  });
});

describe('with a cache', () => {
  test('a cache younger than 12 h is searched without a request', async () => {
    await restartWithCache(CACHE_LIFETIME_MS - 1);
    await directory.loadStations();
    expect([findJazzNames(), getRequestCount()]).toEqual([['Old'], 0]);
  });

  test('a cache of several lines holds every station', async () => {
    setReply({ body: generateIcecastXml({ seed: 2, stationCount: 1200 }) });
    await directory.loadStations();
    const restarted = createIcecastDirectory(dependencies);
    await restarted.loadStations();
    expect(restarted.searchStations('a', null)).toEqual(directory.searchStations('a', null));
  });

  test('a 12 h old cache is replaced by a download', async () => {
    await restartWithCache(CACHE_LIFETIME_MS);
    await directory.loadStations();
    expect(findJazzNames()).toEqual(['New']);
  });

  test('the old copy is searched during a refresh', async () => {
    await restartWithCache(CACHE_LIFETIME_MS);
    setReply({ body: formatJazzEntry('New'), isEndless: true });
    void directory.loadStations();
    await dependencies.scheduler.advanceTime(PROGRESS_INTERVAL_MS);
    expect([getStatus().isLoading, findJazzNames()]).toEqual([true, ['Old']]);
  });

  test('on mobile data an old copy is marked outdated without a request', async () => {
    await restartWithCache(CACHE_LIFETIME_MS);
    dependencies.networkMonitor.setState({ isCellular: true });
    await directory.loadStations();
    expect([getStatus().isOutdated, getRequestCount()]).toEqual([true, 0]);
  });

  test('refreshStations downloads on mobile data', async () => {
    await restartWithCache(CACHE_LIFETIME_MS);
    dependencies.networkMonitor.setState({ isCellular: true });
    await directory.loadStations();
    await directory.refreshStations();
    expect([getStatus().isOutdated, findJazzNames()]).toEqual([false, ['New']]);
  });

  test('a partial download replaces neither the cache nor the searched copy', async () => {
    await restartWithCache(CACHE_LIFETIME_MS);
    const expectedFile = dependencies.fileStore.cacheFiles.get(STATION_CACHE_FILE_NAME);
    setReply({ body: `<directory>${formatJazzEntry('New')}` });
    await directory.loadStations();
    expect(findJazzNames()).toEqual(['Old']);
    expect(dependencies.fileStore.cacheFiles.get(STATION_CACHE_FILE_NAME)).toBe(expectedFile);
  });

  test('loadStations does not repeat a failed refresh', async () => {
    await restartWithCache(CACHE_LIFETIME_MS);
    setReply({ status: 500 });
    await directory.loadStations();
    await directory.loadStations();
    expect(getRequestCount()).toBe(1);
  });

  test.each(['', '[{"name":', 'text\n', '[{}]\n'])(
    'the damaged cache %j is replaced by a download',
    async (text) => {
      await restartWithCache(0);
      dependencies.fileStore.cacheFiles.get(STATION_CACHE_FILE_NAME).text = text;
      await directory.loadStations();
      expect(findJazzNames()).toEqual(['New']);
    },
  );
});
