import type { Notice } from '../../notices/createNoticeService';
import { createTimer } from '../createTimer';
import type { PlaybackContext } from '../PlaybackDependencies';
import { selectIsPlayIntended } from '../session/SessionState';

const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_TIMEOUT_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Enforces the connection timeout, and reconnects a station that drops after it has played. */
export function startStreamRecovery(context: PlaybackContext, play: () => void): void {
  const { session, scheduler, networkMonitor, notices } = context;
  const connectTimer = createTimer(scheduler);
  const retryTimer = createTimer(scheduler);
  const reconnectTimer = createTimer(scheduler);
  let observedLoadId: number | undefined;
  /** Set while the station that it reports is current and unreachable. */
  let unreachableNotice: Notice | undefined;
  let hasPlayed = false;
  let retryCount = 0;

  function reportUnreachable(): void {
    session.pauseFor('unreachable', { loadState: 'failed', streamTitle: undefined });
    const notice: Notice = {
      messageKey: 'playback.stationUnreachable',
      isError: true,
      action: {
        labelKey: 'common.retry',
        onPress: () => {
          if (unreachableNotice === notice) play();
        },
      },
    };
    unreachableNotice = notice;
    notices.showNotice(notice);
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

  session.addListener(() => {
    if (!unreachableNotice || session.getState().pauseReason === 'unreachable') return;
    notices.dismissNotice(unreachableNotice);
    unreachableNotice = undefined;
  });

  networkMonitor.addStateListener(({ isOnline }) => {
    const { isAudible, stationQueue, pauseReason } = session.getState();
    if (!isOnline || !stationQueue || pauseReason !== null || isAudible || !hasPlayed) return;
    if (!reconnectTimer.isRunning()) reconnectTimer.start(RECONNECT_TIMEOUT_MS, reportUnreachable);
    retryConnection();
  });
}
