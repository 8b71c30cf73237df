import { ICECAST_DIRECTORY_URL } from './createIcecastDirectory';
import { createRadioDirectory } from './createRadioDirectory';
import { SHOUTCAST_API_URL, SHOUTCAST_DEBOUNCE_MS } from './createShoutcastDirectory';
import { createStationSearch } from './createStationSearch';
import {
  createDirectoryDependencies,
  formatJazzDirectory,
} from './testing/createDirectoryDependencies';
import { getNames } from './testing/createTestStation';

const JAZZ_SEARCH_URL = `${SHOUTCAST_API_URL}/stationsearch?k=test-key&limit=200&search=jazz`;
const SHOUTCAST_REPLY = `<?xml version="1.0"?><stationlist><tunein base="/sbin/tunein-station.pls"/>
  <station name="Sax &amp; Co" mt="audio/aacp" id="42" br="64" genre="Smooth Jazz" lc="9"/>
  <station name="No id" genre="Jazz"/></stationlist>`;
let httpClient;
let scheduler;
let dependencies;

async function openSearch(shoutcastKey = 'test-key') {
  const search = createStationSearch(createRadioDirectory(dependencies, shoutcastKey));
  await search.loadDirectory();
  return search;
}

async function searchJazz(shoutcastKey?) {
  const search = await openSearch(shoutcastKey);
  search.setQuery('jazz');
  await scheduler.advanceTime(SHOUTCAST_DEBOUNCE_MS);
  const { stations, directoryStatus } = search.store.getState();
  return { stations, names: getNames(stations), ...directoryStatus };
}

beforeEach(() => {
  dependencies = createDirectoryDependencies();
  ({ httpClient, scheduler } = dependencies);
  httpClient.setResponse(ICECAST_DIRECTORY_URL, { body: formatJazzDirectory('Blue Room') });
  httpClient.setResponse(JAZZ_SEARCH_URL, { body: SHOUTCAST_REPLY });
});

test('without a key only Icecast is requested', async () => {
  await searchJazz('');
  expect(httpClient.requestedUrls).toEqual([ICECAST_DIRECTORY_URL]);
});

test('with a key SHOUTcast stations follow Icecast stations, with no key in their URL', async () => {
  const { stations } = await searchJazz();
  expect(stations).toMatchObject([
    { name: 'Blue Room' },
    {
      name: 'Sax & Co',
      streamUrl: 'http://yp.shoutcast.com/sbin/tunein-station.pls?id=42',
      tags: ['smooth jazz', 'jazz'],
      codec: 'AAC+',
      bitrate: 64,
    },
  ]);
});

test('a rejected key leaves the Icecast results without an error', async () => {
  httpClient.setResponse(JAZZ_SEARCH_URL, { body: '<response><statusCode>440</statusCode>' });
  expect(await searchJazz()).toMatchObject({ names: ['Blue Room'], error: null, isLoading: false });
});

test('an Icecast failure leaves the SHOUTcast results and offers a refresh', async () => {
  httpClient.setResponse(ICECAST_DIRECTORY_URL, { status: 500 });
  expect(await searchJazz()).toMatchObject({ names: ['Sax & Co'], error: null, isOutdated: true });
});

test('a failure of both sources is an error', async () => {
  httpClient.setResponse(ICECAST_DIRECTORY_URL, { status: 500 });
  httpClient.setResponse(JAZZ_SEARCH_URL, { status: 500 });
  expect(await searchJazz()).toMatchObject({ names: [], error: 'failed' });
});

test('four keystrokes make one SHOUTcast request', async () => {
  const search = await openSearch();
  for (const query of ['j', 'ja', 'jaz', 'jazz']) search.setQuery(query);
  await scheduler.advanceTime(SHOUTCAST_DEBOUNCE_MS);
  expect(httpClient.requestedUrls).toEqual([ICECAST_DIRECTORY_URL, JAZZ_SEARCH_URL]);
});

test('a reply to an earlier query is ignored', async () => {
  async function* generateLateReply() {
    await new Promise((resolve) => scheduler.startTimer(100, resolve));
    yield SHOUTCAST_REPLY;
  }
  httpClient.setResponse(JAZZ_SEARCH_URL, { body: generateLateReply() });
  const search = await openSearch();
  search.setQuery('jazz');
  await scheduler.advanceTime(SHOUTCAST_DEBOUNCE_MS);
  search.setQuery('rock');
  await scheduler.advanceTime(100);
  expect(search.store.getState().stations).toEqual([]);
});

test('a query with URL syntax stays one parameter', async () => {
  const search = await openSearch();
  search.setQuery('r&b#k=1');
  await scheduler.advanceTime(SHOUTCAST_DEBOUNCE_MS);
  expect(new URL(httpClient.requestedUrls[1]).searchParams.get('search')).toBe('r&b#k=1');
});

test('a tag without a query uses the genre search', async () => {
  const search = await openSearch();
  search.setTag('hip hop');
  await scheduler.advanceTime(SHOUTCAST_DEBOUNCE_MS);
  expect(httpClient.requestedUrls[1]).toBe(
    `${SHOUTCAST_API_URL}/genresearch?k=test-key&limit=200&genre=hip+hop`,
  );
});
