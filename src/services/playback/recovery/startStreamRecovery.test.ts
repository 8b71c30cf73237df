import { createStation, startPlayback, startPlaying } from '../testing/startPlayback';

const JAZZ_URL = createStation('jazz').streamUrl;

async function startWithDroppedStream(fault = 'error') {
  const app = await startPlayback();
  await app.playStationNames(['jazz', 'rock']);
  app.player.setUriFault(JAZZ_URL, 'error');
  app.player.interruptActiveItem(fault);
  await app.settle();
  return app;
}

test.each([
  ['playlist probe', (app) => app.platform.httpClient.setResponse(JAZZ_URL, { failure: 'stall' })],
  ['player', (app) => app.player.setUriFault(JAZZ_URL, 'stall')],
])('a stalled %s is unreachable after 10 s, and nothing else plays', async (_, stall) => {
  const app = await startPlaying();
  stall(app);
  await app.playStationNames(['jazz', 'rock']);

  await app.advanceTime(9999);
  expect([app.getState().status, app.getAudibleSource()]).toEqual(['loading', null]);
  await app.advanceTime(1);

  expect([app.getState().status, app.getTitle()]).toEqual(['unreachable', 'jazz']);
  expect(app.getNotice().messageKey).toBe('playback.stationUnreachable');
  expect((await app.player.getStatus()).state).toBe('idle');
  expect(app.platform.httpClient.getOpenConnectionCount()).toBe(0);
});

test('a refused station is unreachable at once, and play retries it', async () => {
  const app = await startPlayback();
  app.player.setUriFault(JAZZ_URL, 'error');
  await app.playStationNames(['jazz']);
  expect(app.getState().status).toBe('unreachable');

  app.player.setUriFault(JAZZ_URL, null);
  app.playback.play();
  await app.settle();

  expect(app.getState().status).toBe('playing');
});

test('a newer tap aborts the connection and the timeout of an older one', async () => {
  const app = await startPlayback();
  app.platform.httpClient.setResponse(JAZZ_URL, { failure: 'stall' });
  await app.playStationNames(['jazz']);
  await app.advanceTime(8000);

  await app.playStationNames(['rock']);
  await app.advanceTime(8000);

  expect([app.getState().status, app.getTitle()]).toEqual(['playing', 'rock']);
  expect(app.platform.httpClient.getOpenConnectionCount()).toBe(0);
});

test('a dropped stream retries after 1, 3, 7, 15, 30 and 45 s', async () => {
  const app = await startWithDroppedStream();
  const { requestedUrls } = app.platform.httpClient;

  const retrySeconds = [];
  for (let second = 1; second <= 50; second += 1) {
    const requestCount = requestedUrls.length;
    await app.advanceTime(1000);
    if (requestedUrls.length > requestCount) retrySeconds.push(second);
  }

  expect(retrySeconds).toEqual([1, 3, 7, 15, 30, 45]);
});

test('a dropped stream reconnects with the wake lock for 2 min and is then unreachable', async () => {
  const app = await startWithDroppedStream();

  await app.advanceTime(119_999);
  expect([app.getState().status, app.player.isWakeLockHeld()]).toEqual(['reconnecting', true]);

  await app.advanceTime(1);
  expect([app.getState().status, app.player.isWakeLockHeld()]).toEqual(['unreachable', false]);
});

test('a stream that stalls in mid-play reconnects after 10 s', async () => {
  const app = await startWithDroppedStream('stall');
  app.player.setUriFault(JAZZ_URL, null);

  await app.advanceTime(11_000);

  expect(app.getAudibleSource()).toBe(JAZZ_URL);
});

test('a network change retries a dropped stream at once', async () => {
  const app = await startWithDroppedStream();
  await app.advanceTime(31_000);
  app.player.setUriFault(JAZZ_URL, null);

  app.platform.networkMonitor.setState({ isCellular: true });
  await app.settle();

  expect([app.getState().status, app.getAudibleSource()]).toEqual(['playing', JAZZ_URL]);
});

test.each([
  ['a pause', (app) => app.playback.pause()],
  ['an unplugged headset', (app) => app.player.unplugHeadset()],
])('%s cancels the reconnection', async (_, cancel) => {
  const app = await startWithDroppedStream();
  app.player.setUriFault(JAZZ_URL, null);

  cancel(app);
  app.platform.networkMonitor.setState({ isCellular: true });
  await app.advanceTime(130_000);

  expect([app.getState().status, app.getAudibleSource()]).toEqual(['paused', null]);
});

describe('the unreachable notice', () => {
  async function startUnreachableStation() {
    const app = await startPlayback();
    app.player.setUriFault('http://radio.test/jazz', 'error');
    await app.playStationNames(['jazz', 'rock']);
    app.player.setUriFault('http://radio.test/jazz', null);
    return app;
  }

  test('has a Retry action that plays the station', async () => {
    const app = await startUnreachableStation();
    const { action } = app.getNotice();

    action.onPress();
    await app.settle();

    expect(action.labelKey).toBe('common.retry');
    expect(app.getState()).toMatchObject({ status: 'playing', nowPlaying: { title: 'jazz' } });
  });

  test('is dismissed when another station is selected', async () => {
    const app = await startUnreachableStation();

    app.playback.skipToNext();

    expect(app.getNotice()).toBeNull();
  });

  test('retries nothing once another station is current', async () => {
    const app = await startUnreachableStation();
    const { action } = app.getNotice();
    app.playback.skipToNext();
    app.playback.pause();

    action.onPress();

    expect(app.getState().isPlayIntended).toBe(false);
  });
});
