import { FAKE_PAIRED_DEVICES } from '../../../dev/fakes/createFakeBluetoothSerial';
import { startPlayback, startPlaying } from '../playback/testing/startPlayback';
import { connectFakeBoard } from './testing/connectFakeBoard';

const startConnected = async () => connectFakeBoard(await startPlaying());

async function startWithSpectrum() {
  const fixture = await startConnected();
  await fixture.board.setSpectrumEnabled(true);
  return fixture;
}

describe('the T: line', () => {
  test('is sent on connection with an empty queue', async () => {
    const { board, platform, settle } = await startPlayback();

    await board.connectBoard(FAKE_PAIRED_DEVICES.hc05);
    await settle();

    expect(platform.bluetoothSerial.writtenLines).toEqual(['T:|A:|S:paused|P:0/0\n']);
  });

  test.each([
    ['foreground', true],
    ['background', false],
  ])('is sent once a second while playing in the %s', async (_name, isForeground) => {
    const { platform, advanceTime, getLines } = await startConnected();
    platform.appLifecycle.setForeground(isForeground);

    await advanceTime(3000);

    expect(getLines('T:')).toEqual([
      'T:A|A:Artist A|S:playing|P:1/60\n',
      'T:A|A:Artist A|S:playing|P:2/60\n',
      'T:A|A:Artist A|S:playing|P:3/60\n',
    ]);
  });

  test('is sent once on pause and not repeated', async () => {
    const { playback, advanceTime, getLines } = await startConnected();

    playback.pause();
    await advanceTime(10_000);

    expect(getLines('T:')).toEqual(['T:A|A:Artist A|S:paused|P:0/60\n']);
  });

  test('is sent with position 0 when the track changes', async () => {
    const { playback, advanceTime, settle, getLines } = await startConnected();
    await advanceTime(5500);

    playback.skipToNext();
    await settle();

    expect(getLines('T:').slice(5)).toEqual(['T:B|A:Artist B|S:playing|P:0/60\n']);
  });

  test('carries a new stream title as the artist, with P:0/0', async () => {
    const { player, playStationNames, advanceTime, settle, getLines } = await startConnected();
    await playStationNames(['Jazz']);
    await advanceTime(2500);

    player.emitStreamTitle('Trio - Blue');
    await settle();

    expect(getLines('T:').at(-1)).toBe('T:Jazz|A:Trio - Blue|S:playing|P:0/0\n');
  });

  test('holds only the latest state after a slow write', async () => {
    const { playback, bluetoothSerial, advanceTime, settle, getLines } = await startConnected();
    bluetoothSerial.state.writeDelayMs = 400;

    for (let skipCount = 0; skipCount < 3; skipCount++) {
      playback.skipToNext();
      await settle();
    }
    await advanceTime(900);

    expect(getLines('T:').map((line) => line.split('|')[0])).toEqual(['T:B', 'T:D']);
  });
});

describe('the V: line', () => {
  test('is not sent by default', async () => {
    const { advanceTime, getLines } = await startConnected();

    await advanceTime(1000);

    expect(getLines('V:')).toEqual([]);
  });

  test('holds 16 hex digits', async () => {
    const { advanceTime, getLines } = await startWithSpectrum();

    await advanceTime(500);

    expect(getLines('V:')[0]).toMatch(/^V:[0-9A-F]{16}\n$/);
  });

  test('is sent 80 to 100 times in 10 s in the background', async () => {
    const { platform, advanceTime, getLines } = await startWithSpectrum();
    platform.appLifecycle.setForeground(false);

    await advanceTime(9999);

    expect(getLines('V:').length).toBeGreaterThanOrEqual(80);
    expect(getLines('V:').length).toBeLessThanOrEqual(100);
  });

  test.each([
    ['pause', ({ playback }) => playback.pause()],
    ['setSpectrumEnabled(false)', ({ board }) => board.setSpectrumEnabled(false)],
    ['disconnectBoard', ({ board }) => board.disconnectBoard()],
  ])('stops after %s', async (_name, runCommand) => {
    const fixture = await startWithSpectrum();
    await fixture.advanceTime(450);
    const lineCount = fixture.getLines('V:').length;

    await runCommand(fixture);
    await fixture.advanceTime(2000);

    expect(fixture.getLines('V:')).toHaveLength(lineCount);
    expect(fixture.platform.spectrumAnalyzer.getOpenSessionCount()).toBe(0);
  });

  test('is dropped on a slow link while every T: line is sent', async () => {
    const { bluetoothSerial, advanceTime, getLines } = await startWithSpectrum();
    bluetoothSerial.state.writeDelayMs = 350;

    await advanceTime(10_800);

    expect(getLines('T:')).toHaveLength(10);
  });
});

test('a failed write counts as a dropped connection', async () => {
  const { bluetoothSerial, advanceTime, getBoardState } = await startConnected();
  bluetoothSerial.state.shouldFailWrites = true;

  await advanceTime(1000);

  expect(getBoardState()).toMatchObject({ errorCause: 'connectionLost', retryNumber: 1 });
});

test('no timer runs while connected and paused', async () => {
  const { playback, platform, advanceTime } = await startWithSpectrum();

  playback.pause();
  await advanceTime(10_000);

  expect(platform.scheduler.getTimerCount()).toBe(0);
});
