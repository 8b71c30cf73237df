import { FAKE_PAIRED_DEVICES } from '../../../dev/fakes/createFakeBluetoothSerial';
import { startPlaying } from '../playback/testing/startPlayback';
import { connectFakeBoard } from './testing/connectFakeBoard';

const { hc05, esp32 } = FAKE_PAIRED_DEVICES;

const startConnected = async () => connectFakeBoard(await startPlaying());

describe('commands', () => {
  test.each([
    ['CMD:PAUSE\n', null],
    ['CMD:PAUSE\nCMD:PLAY\n', 'A'],
    ['CMD:NEXT\nCMD:NEXT\n', 'C'],
    ['CMD:NEXT\nCMD:NEXT\nCMD:PREV\n', 'B'],
    ['CMD:STOP\n', 'A'],
  ])('%j leaves %s audible', async (text, expectedTitle) => {
    const { receiveText, advanceTime, getAudibleSource } = await startConnected();

    await receiveText(text);
    await advanceTime(500);

    expect(getAudibleSource()).toBe(expectedTitle);
  });

  test.each([
    ['CMD:VOL+\nCMD:VOL+\n', 2],
    ['CMD:VOL-\n', -1],
  ])('%j moves the system volume by %d steps', async (text, expectedChange) => {
    const { platform, receiveText } = await startConnected();
    const { step } = platform.systemVolume.getLevel();

    await receiveText(text);

    expect(platform.systemVolume.getLevel().step).toBe(step + expectedChange);
  });
});

describe('the last lines', () => {
  test('exclude V: lines', async () => {
    const { board, advanceTime, getBoardState } = await startConnected();
    await board.setSpectrumEnabled(true);

    await advanceTime(1500);

    expect(getBoardState().lastSentLine).toBe('T:A|A:Artist A|S:playing|P:1/60');
  });

  test('do not update the store in the background', async () => {
    const { board, platform, advanceTime } = await startConnected();
    const listener = jest.fn();
    board.store.subscribe(listener);
    platform.appLifecycle.setForeground(false);

    await advanceTime(5000);

    expect(listener).not.toHaveBeenCalled();
  });

  test('are current on return to the foreground', async () => {
    const { platform, receiveText, getBoardState } = await startConnected();
    platform.appLifecycle.setForeground(false);
    await receiveText('CMD:VOL+\n');

    platform.appLifecycle.setForeground(true);

    expect(getBoardState().lastReceivedLine).toBe('CMD:VOL+');
  });

  test('are cleared when another board is selected', async () => {
    const { board, receiveText, getBoardState } = await startConnected();
    await receiveText('CMD:VOL+\n');

    await board.connectBoard(esp32);

    expect(getBoardState().lastReceivedLine).toBeNull();
  });
});

describe('after a restart', () => {
  test('the board and the spectrum switch are restored without connecting', async () => {
    const { board, restartApp } = await startConnected();
    await board.setSpectrumEnabled(true);

    const restarted = await restartApp();

    expect(restarted.board.store.getState()).toMatchObject({
      device: { address: hc05.address, name: hc05.name },
      isSpectrumEnabled: true,
      connectionState: 'disconnected',
    });
  });

  test('playback connects to the remembered board', async () => {
    const { playback, platform, settle } = await (await startConnected()).restartApp();

    playback.play();
    await settle();

    expect(platform.bluetoothSerial.getConnectedAddress()).toBe(hc05.address);
  });

  test('playback does not connect to a board that the user disconnected', async () => {
    const { board, restartApp } = await startConnected();
    await board.disconnectBoard();
    const { playback, platform, settle } = await restartApp();

    playback.play();
    await settle();

    expect(platform.bluetoothSerial.connectAttempts).toEqual([]);
  });

  test('playback shows no prompt when the permission has been revoked', async () => {
    const { playback, platform, settle } = await (await startConnected()).restartApp();
    platform.bluetoothSerial.state.hasPermission = false;

    playback.play();
    await settle();

    expect(platform.bluetoothSerial.openedDialogs).toEqual([]);
  });
});

test('resuming playback reconnects after the retries have failed', async () => {
  const { playback, bluetoothSerial, advanceTime, settle, getBoardState } = await startConnected();
  playback.pause();
  bluetoothSerial.state.isBoardReachable = false;
  bluetoothSerial.dropConnection();
  await advanceTime(20_000);
  bluetoothSerial.state.isBoardReachable = true;

  playback.play();
  await settle();

  expect(getBoardState().connectionState).toBe('connected');
});
