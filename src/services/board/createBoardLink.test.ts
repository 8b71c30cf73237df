import {
  createFakeBluetoothSerial,
  FAKE_PAIRED_DEVICES,
} from '../../../dev/fakes/createFakeBluetoothSerial';
import { createFakeScheduler } from '../../../dev/fakes/createFakeScheduler';
import { createBoardLink } from './createBoardLink';

const { hc05, esp32 } = FAKE_PAIRED_DEVICES;

function createFixture(bluetoothState = {}) {
  const scheduler = createFakeScheduler(0);
  const bluetoothSerial = createFakeBluetoothSerial(scheduler);
  Object.assign(bluetoothSerial.state, bluetoothState);
  const statuses = [];
  const session = { handleChunk: jest.fn(), stopSession: jest.fn() };
  const link = createBoardLink({
    bluetoothSerial,
    scheduler,
    onStatusChange: (status) => statuses.push(status),
    startSession: () => session,
  });
  const getAttemptTimesMs = () => bluetoothSerial.connectAttempts.map(({ timeMs }) => timeMs);
  return { scheduler, bluetoothSerial, statuses, session, link, getAttemptTimesMs };
}

/** The connection opens at 0 ms and drops at once, and the board then stops answering. */
async function createDroppedFixture() {
  const fixture = createFixture();
  fixture.link.openLink(hc05.address);
  await fixture.scheduler.advanceTime(0);
  fixture.bluetoothSerial.state.isBoardReachable = false;
  fixture.bluetoothSerial.dropConnection();
  return fixture;
}

test('openLink passes through connecting to connected', async () => {
  const { link, scheduler, statuses } = createFixture();

  link.openLink(hc05.address);
  await scheduler.advanceTime(0);

  expect(statuses.map((status) => status.connectionState)).toEqual(['connecting', 'connected']);
});

test.each([
  ['unreachable', { isBoardReachable: false }],
  ['disabled', { isEnabled: false }],
  ['permissionRequired', { hasPermission: false }],
  ['notPaired', { pairedDevices: [esp32] }],
])('a first attempt ends in errorCause=%s without a retry', async (errorCause, bluetoothState) => {
  const { link, scheduler, statuses } = createFixture(bluetoothState);

  link.openLink(hc05.address);
  await scheduler.advanceTime(60_000);

  expect(statuses.slice(1)).toEqual([{ connectionState: 'error', errorCause, retryNumber: null }]);
});

test('a dropped connection sets the error state and schedules retry 1', async () => {
  const { statuses } = await createDroppedFixture();

  expect(statuses.at(-1)).toEqual({
    connectionState: 'error',
    errorCause: 'connectionLost',
    retryNumber: 1,
  });
});

test('a dropped connection stops its session', async () => {
  const { session } = await createDroppedFixture();

  expect(session.stopSession).toHaveBeenCalledTimes(1);
});

test('a dropped connection is retried 3 times at 5 s intervals', async () => {
  const { scheduler, getAttemptTimesMs } = await createDroppedFixture();

  await scheduler.advanceTime(60_000);

  expect(getAttemptTimesMs()).toEqual([0, 5000, 10_000, 15_000]);
});

test('the 5 s interval starts when a slow attempt rejects', async () => {
  const { scheduler, bluetoothSerial, getAttemptTimesMs } = await createDroppedFixture();
  bluetoothSerial.state.connectDelayMs = 12_000;

  await scheduler.advanceTime(60_000);

  expect(getAttemptTimesMs()).toEqual([0, 5000, 22_000, 39_000]);
});

test('a drop after a successful third retry starts again at retry 1', async () => {
  const { scheduler, bluetoothSerial, statuses } = await createDroppedFixture();
  await scheduler.advanceTime(10_000);
  bluetoothSerial.state.isBoardReachable = true;
  await scheduler.advanceTime(5000);

  bluetoothSerial.dropConnection();

  expect(statuses.at(-1)).toMatchObject({ errorCause: 'connectionLost', retryNumber: 1 });
});

test('closeLink cancels the retries', async () => {
  const { link, scheduler, getAttemptTimesMs } = await createDroppedFixture();

  link.closeLink();
  await scheduler.advanceTime(60_000);

  expect(getAttemptTimesMs()).toEqual([0]);
});

test('closeLink during an attempt closes the connection that the attempt opens', async () => {
  const { link, scheduler, bluetoothSerial, statuses } = createFixture({ connectDelayMs: 2000 });
  link.openLink(hc05.address);
  await scheduler.advanceTime(1000);

  link.closeLink();
  await scheduler.advanceTime(5000);

  expect(bluetoothSerial.getConnectedAddress()).toBeNull();
  expect(statuses.at(-1).connectionState).toBe('disconnected');
});

test('openLink during an attempt connects to the newer address', async () => {
  const { link, scheduler, bluetoothSerial } = createFixture({ connectDelayMs: 2000 });
  link.openLink(hc05.address);
  await scheduler.advanceTime(1000);

  link.openLink(esp32.address);
  await scheduler.advanceTime(5000);

  expect(bluetoothSerial.getConnectedAddress()).toBe(esp32.address);
});
