import { gzipSync } from 'node:zlib';

import { createAndroidHttpClient } from '../../src/platform/android/createAndroidHttpClient';
import { createIcecastDirectory } from '../../src/services/radio/createIcecastDirectory';
import { DOWNLOAD_TIMEOUT_MS } from '../../src/services/radio/downloadText';
import {
  createDirectoryDependencies,
  formatJazzDirectory,
  formatJazzEntry,
} from '../../src/services/radio/testing/createDirectoryDependencies';
import { getNames } from '../../src/services/radio/testing/createTestStation';
import { startLoopbackServer, writeEndlessBody } from './startLoopbackServer';

const XML = formatJazzDirectory('A', 'B');
const PARTIAL_XML = `<directory>${formatJazzEntry('A')}`;
let server;
let dependencies;
let directory;

async function serveDirectory(handleRequest) {
  server = await startLoopbackServer(handleRequest);
  dependencies = { ...createDirectoryDependencies(), httpClient: createAndroidHttpClient() };
  directory = createIcecastDirectory(dependencies, `${server.origin}/yp.xml`);
}

const findJazzNames = () => getNames(directory.searchStations('jazz', null));

function getOutcome() {
  const isCached = dependencies.fileStore.cacheFiles.size > 0;
  return { error: directory.store.getState().error, names: findJazzNames(), isCached };
}

/** The socket runs in real time and the timeout in virtual time, which stands still here. */
async function waitForStationCount(stationCount) {
  while (findJazzNames().length < stationCount) await dependencies.scheduler.advanceTime(0);
}

afterEach(() => server.stopServer());

test('a gzip body behind a redirect is searchable and cached', async () => {
  await serveDirectory((request, response) => {
    if (request.url === '/yp.xml') response.writeHead(302, { location: '/moved.xml' }).end();
    else response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(XML));
  });
  await directory.loadStations();
  expect(getOutcome()).toEqual({ error: null, names: ['A', 'B'], isCached: true });
});

test('a download of 27 s with no pause of 10 s succeeds', async () => {
  await serveDirectory((_request, response) => response.write('<directory>'));
  const load = directory.loadStations();
  const [, response] = await server.waitForRequest();
  for (const [index, name] of ['A', 'B', 'C'].entries()) {
    response.write(formatJazzEntry(name));
    await waitForStationCount(index + 1);
    await dependencies.scheduler.advanceTime(9000);
  }
  response.end('</directory>');
  await load;
  expect(getOutcome()).toEqual({ error: null, names: ['A', 'B', 'C'], isCached: true });
});

test('a server that sends no headers times out after 10 s and is disconnected', async () => {
  await serveDirectory(() => undefined);
  void directory.loadStations();
  await server.waitForRequest();
  await dependencies.scheduler.advanceTime(DOWNLOAD_TIMEOUT_MS);
  expect(getOutcome()).toEqual({ error: 'timeout', names: [], isCached: false });
  expect(await server.waitUntilResponsesClose()).toBe(1);
});

test('a body that stalls times out after 10 s and keeps the stations received', async () => {
  await serveDirectory((_request, response) => response.write(PARTIAL_XML));
  void directory.loadStations();
  await waitForStationCount(1);
  await dependencies.scheduler.advanceTime(DOWNLOAD_TIMEOUT_MS);
  expect(getOutcome()).toEqual({ error: 'timeout', names: ['A'], isCached: false });
});

test.each([
  ['status 500', (response) => response.writeHead(500).end(XML)],
  ['an empty body', (response) => response.end()],
  ['a directory without entries', (response) => response.end(formatJazzDirectory())],
  ['a sign-in page', (response) => response.end('<html><body>Sign in</body></html>')],
  ['a body without its end tag', (response) => response.end(PARTIAL_XML)],
  ['a dropped connection', (response) => response.write(PARTIAL_XML, () => response.destroy())],
  ['a redirect loop', (response) => response.writeHead(302, { location: '/yp.xml' }).end()],
  ['an endless body', (response) => writeEndlessBody(response, Buffer.alloc(1 << 20, ' '))],
])('%s fails and is not cached', async (_description, sendResponse) => {
  await serveDirectory((_request, response) => sendResponse(response));
  await directory.loadStations();
  expect(getOutcome()).toMatchObject({ error: 'failed', isCached: false });
});

test('a retry after status 500 succeeds', async () => {
  const statuses = [500, 200];
  await serveDirectory((_request, response) => response.writeHead(statuses.shift()).end(XML));
  await directory.loadStations();
  await directory.refreshStations();
  expect(getOutcome()).toEqual({ error: null, names: ['A', 'B'], isCached: true });
});
