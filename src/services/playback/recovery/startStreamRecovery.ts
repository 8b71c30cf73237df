import { createTimer } from '../createTimer';
import type { PlaybackContext } from '../PlaybackDependencies';
import { selectIsPlayIntended } from '../session/SessionState';

const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_TIMEOUT_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Enforces the connection timeout, and reconnects a station that drops after it has played. */
export function startStreamRecovery(context: PlaybackContext): void {
  const { session, scheduler, networkMonitor, notices } = context;
  const connectTimer = createTimer(scheduler);
  const retryTimer = createTimer(scheduler);
  const reconnectTimer = createTimer(scheduler);
  let observedLoadId: number | undefined;
  let hasPlayed = false;
  let retryCount = 0;

  function reportUnreachable(): void {
    notices.showNotice({ messageKey: 'playback.stationUnreachable', isError: true });
    session.pauseFor('unreachable', { loadState: 'failed', streamTitle: undefined });
  }

  function retryConnection(): void {
    session.reloadItem({ isReconnecting: true });
  }

  function scheduleRetry(): void {
    connectTimer.cancel();
    if (retryTimer.isRunning()) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    retryTimer.start(delayMs, retryConnection);
    if (!reconnectTimer.isRunning()) reconnectTimer.start(RECONNECT_TIMEOUT_MS, reportUnreachable);
    session.updateState({ isReconnecting: true });
  }

  function endReconnection(): void {
    connectTimer.cancel();
    retryTimer.cancel();
    reconnectTimer.cancel();
    retryCount = 0;
  }

  function handleNewLoad(isRetry: boolean): void {
    connectTimer.cancel();
    retryTimer.cancel();
    if (isRetry) return;
    endReconnection();
    hasPlayed = false;
  }

  session.addListener(() => {
    const state = session.getState();
    if (state.loadId !== observedLoadId) handleNewLoad(state.isReconnecting);
    observedLoadId = state.loadId;

    if (!state.stationQueue || !selectIsPlayIntended(state)) {
      endReconnection();
    } else if (state.isAudible) {
      hasPlayed = true;
      endReconnection();
      session.updateState({ isReconnecting: false });
    } else if (state.loadState === 'failed') {
      if (hasPlayed) scheduleRetry();
      else reportUnreachable();
    } else if (!connectTimer.isRunning()) {
      // Also covers a stream that stalls in mid-play.
      connectTimer.start(CONNECT_TIMEOUT_MS, () => session.updateState({ loadState: 'failed' }));
    }
  });

  networkMonitor.addStateListener(({ isOnline }) => {
    const { isAudible, stationQueue, pauseReason } = session.getState();
    if (!isOnline || !stationQueue || pauseReason !== null || isAudible || !hasPlayed) return;
    if (!reconnectTimer.isRunning()) reconnectTimer.start(RECONNECT_TIMEOUT_MS, reportUnreachable);
    retryConnection();
  });
}
