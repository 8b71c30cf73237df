import { createFakeScheduler } from '../../../dev/fakes/createFakeScheduler';
import { createCommandReceiver, MAX_LINES_PER_SECOND } from './createCommandReceiver';

function createFixture() {
  const scheduler = createFakeScheduler();
  const onCommand = jest.fn();
  const onLine = jest.fn();
  const handleChunk = createCommandReceiver({ scheduler, onCommand, onLine });
  return { scheduler, onCommand, onLine, handleChunk };
}

test('joined commands run in order', () => {
  const { handleChunk, onCommand } = createFixture();

  handleChunk('CMD:PAUSE\r\nCMD:VOL+\r\nCMD:PLAY\r\n');

  expect(onCommand.mock.calls).toEqual([['pause'], ['volumeUp'], ['play']]);
});

test('a chunk of several lines reports only its last line', () => {
  const { handleChunk, onLine } = createFixture();

  handleChunk('CMD:PLAY\nready\n');

  expect(onLine.mock.calls).toEqual([['ready']]);
});

test('10,000 commands in one second run MAX_LINES_PER_SECOND times', () => {
  const { handleChunk, onCommand } = createFixture();

  handleChunk('CMD:NEXT\n'.repeat(10_000));

  expect(onCommand).toHaveBeenCalledTimes(MAX_LINES_PER_SECOND);
});

test('10,000 chunks of unknown lines in one second report MAX_LINES_PER_SECOND lines', () => {
  const { handleChunk, onLine } = createFixture();

  for (let index = 0; index < 10_000; index++) handleChunk(`sensor=${index}\n`);

  expect(onLine).toHaveBeenCalledTimes(MAX_LINES_PER_SECOND);
});

test('a command among 10,000 unknown lines runs', () => {
  const { handleChunk, onCommand } = createFixture();

  handleChunk(`${'sensor=1\n'.repeat(10_000)}CMD:PAUSE\n`);

  expect(onCommand.mock.calls).toEqual([['pause']]);
});

test('a command one second after the rate limit was reached runs', async () => {
  const { handleChunk, onCommand, scheduler } = createFixture();
  handleChunk('CMD:NEXT\n'.repeat(100));
  await scheduler.advanceTime(1000);

  handleChunk('CMD:PAUSE\n');

  expect(onCommand).toHaveBeenLastCalledWith('pause');
});
