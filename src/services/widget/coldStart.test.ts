import { connectFakeBoard } from '../board/testing/connectFakeBoard';
import { startPlaying } from '../playback/testing/startPlayback';

/** Leaves track B of A to D paused at 2 s with a remembered board, then ends the process. */
async function startProcessWithMediaKey(command) {
  const previous = await connectFakeBoard(await startPlaying());
  previous.playback.skipToNext();
  await previous.advanceTime(2000);
  previous.playback.pause();
  await previous.settle();

  const fixture = previous.startNewProcess();
  fixture.platform.appLifecycle.setForeground(false);
  fixture.player.pressRemoteButton(command);
  await fixture.advanceTime(500);
  return fixture;
}

describe('a cold start with no screen mounted', () => {
  test.each([
    ["the widget's play button", 'play'],
    ["a headset's play/pause key", 'togglePlayback'],
  ])('from %s resumes the saved track at its position', async (_name, command) => {
    const { getAudibleSource, player } = await startProcessWithMediaKey(command);

    expect(getAudibleSource()).toBe('B');
    expect(player.getOutput().positionMs).toBe(2500);
  });

  test("from the widget's stale pause button plays nothing", async () => {
    const { getAudibleSource } = await startProcessWithMediaKey('pause');

    expect(getAudibleSource()).toBeNull();
  });

  test.each([
    ['play', { title: 'B', isPlaying: true }],
    ['pause', { title: 'B', isPlaying: false }],
    ['next', { title: 'C', isPlaying: false }],
    ['previous', { title: 'A', isPlaying: false }],
  ])("from the widget's %s button redraws it with %j", async (command, expectedFields) => {
    const { platform } = await startProcessWithMediaKey(command);

    expect(platform.homeWidget.getSnapshot()).toMatchObject(expectedFields);
  });

  test('from a play key connects the remembered board', async () => {
    const { platform } = await startProcessWithMediaKey('play');

    expect(platform.bluetoothSerial.writtenLines).toEqual(['T:B|A:Artist B|S:playing|P:2/60\n']);
  });
});
