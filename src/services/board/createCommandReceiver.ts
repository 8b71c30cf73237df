import type { Scheduler } from '../../platform/Scheduler';
import { type BoardCommand, parseCommandLine } from './boardProtocol';
import { createLineReader } from './createLineReader';

/** Above the rate of a held button or a turned knob, and far below that of a sketch's loop. */
export const MAX_LINES_PER_SECOND = 20;

interface Dependencies {
  scheduler: Scheduler;
  onCommand: (command: BoardCommand) => void;
  /** Called at most once a chunk, with the last line that passed the rate limit. */
  onLine: (line: string) => void;
}

function createRateLimiter(scheduler: Scheduler): () => boolean {
  let currentSecond = 0;
  let callCount = 0;
  return () => {
    const second = Math.floor(scheduler.getTimeMs() / 1000);
    callCount = second === currentSecond ? callCount + 1 : 1;
    currentSecond = second;
    return callCount <= MAX_LINES_PER_SECOND;
  };
}

/** Returns the handler for the input chunks of one connection. */
export function createCommandReceiver(dependencies: Dependencies): (chunk: string) => void {
  const { scheduler, onCommand, onLine } = dependencies;
  const lineReader = createLineReader();
  // The limits are separate, so that a sketch's debug output cannot displace its commands.
  const admitCommand = createRateLimiter(scheduler);
  const admitUnknownLine = createRateLimiter(scheduler);

  return (chunk) => {
    let lastLine: string | undefined;
    for (const line of lineReader.readLines(chunk)) {
      const command = parseCommandLine(line);
      const isAdmitted = command ? admitCommand() : admitUnknownLine();
      if (!isAdmitted) continue;
      lastLine = line;
      if (command) onCommand(command);
    }
    if (lastLine !== undefined) onLine(lastLine);
  };
}
