import type { BluetoothSerial, SerialConnection } from '../../platform/BluetoothSerial';
import type { CancelTimer, Scheduler } from '../../platform/Scheduler';
import type { BoardErrorCause, BoardState } from './BoardService';

export const MAX_RETRY_COUNT = 3;
export const RETRY_DELAY_MS = 5000;

export type LinkStatus = Pick<BoardState, 'connectionState' | 'errorCause' | 'retryNumber'>;

/** The protocol's side of one open connection. */
export interface BoardSession {
  handleChunk(chunk: string): void;
  stopSession(): void;
}

export interface BoardLink {
  /** Closes the previous connection first. Only a dropped connection is retried. */
  openLink(address: string): void;
  closeLink(): void;
}

interface Dependencies {
  bluetoothSerial: BluetoothSerial;
  scheduler: Scheduler;
  onStatusChange: (status: LinkStatus) => void;
  startSession: (connection: SerialConnection, onWriteError: () => void) => BoardSession;
}

interface Attempt {
  address: string;
  retryNumber: number | null;
  connection?: SerialConnection;
  session?: BoardSession;
}

export function createBoardLink(dependencies: Dependencies): BoardLink {
  const { bluetoothSerial, scheduler, onStatusChange, startSession } = dependencies;
  let currentAttempt: Attempt | null = null;
  let cancelRetryTimer: CancelTimer | undefined;
  // A native attempt cannot be cancelled or overlapped, so opening and closing run in sequence.
  let lastOperation = Promise.resolve();

  function endCurrentAttempt(): void {
    const attempt = currentAttempt;
    currentAttempt = null;
    cancelRetryTimer?.();
    attempt?.session?.stopSession();
    lastOperation = lastOperation.then(() => attempt?.connection?.closeConnection());
  }

  function failAttempt(attempt: Attempt, errorCause: BoardErrorCause): void {
    if (attempt !== currentAttempt) return;
    endCurrentAttempt();
    const retryNumber = getNextRetryNumber(attempt);
    if (retryNumber !== null) {
      cancelRetryTimer = scheduler.startTimer(RETRY_DELAY_MS, () =>
        startAttempt({ address: attempt.address, retryNumber }),
      );
    }
    onStatusChange({ connectionState: 'error', errorCause, retryNumber });
  }

  async function findErrorCause(address: string): Promise<BoardErrorCause | null> {
    const status = await bluetoothSerial.getStatus();
    if (status !== 'enabled') return status;
    const pairedDevices = await bluetoothSerial.getPairedDevices();
    // Connecting to an unpaired address would raise the system's pairing dialog unasked.
    return pairedDevices.some((device) => device.address === address) ? null : 'notPaired';
  }

  async function runAttempt(attempt: Attempt): Promise<void> {
    try {
      const errorCause = await findErrorCause(attempt.address);
      if (errorCause) failAttempt(attempt, errorCause);
      if (attempt !== currentAttempt) return;
      attempt.connection = await bluetoothSerial.openConnection(attempt.address, {
        onData(chunk) {
          if (attempt === currentAttempt) attempt.session?.handleChunk(chunk);
        },
        onConnectionLost: () => failAttempt(attempt, 'connectionLost'),
      });
    } catch {
      failAttempt(attempt, 'unreachable');
      return;
    }
    if (attempt !== currentAttempt) return;
    attempt.session = startSession(attempt.connection, () =>
      failAttempt(attempt, 'connectionLost'),
    );
    onStatusChange({ connectionState: 'connected', errorCause: null, retryNumber: null });
  }

  function startAttempt(attempt: Attempt): void {
    endCurrentAttempt();
    currentAttempt = attempt;
    lastOperation = lastOperation.then(() => runAttempt(attempt));
    const { retryNumber } = attempt;
    onStatusChange({ connectionState: 'connecting', errorCause: null, retryNumber });
  }

  return {
    openLink: (address) => startAttempt({ address, retryNumber: null }),
    closeLink() {
      endCurrentAttempt();
      onStatusChange({ connectionState: 'disconnected', errorCause: null, retryNumber: null });
    },
  };
}

function getNextRetryNumber({ session, retryNumber }: Attempt): number | null {
  if (session) return 1;
  return retryNumber !== null && retryNumber < MAX_RETRY_COUNT ? retryNumber + 1 : null;
}
