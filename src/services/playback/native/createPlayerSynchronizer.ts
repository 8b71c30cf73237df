import type { PlaybackContext } from '../PlaybackDependencies';
import type { QueueItem } from '../queue/Queue';
import type { Navigator } from '../session/createNavigator';
import { selectCurrentItem, selectIsPlayIntended } from '../session/SessionState';
import { applyNativeStatus } from './applyNativeStatus';
import type { GainController } from './createGainController';
import { createNativeQueue } from './createNativeQueue';
import { createSourceLoader } from './createSourceLoader';

export interface PlayerSynchronizer {
  /** Schedules a pass. Requests that arrive during a pass share the next one. */
  requestPass(): void;
}

/**
 * Makes the native player match the session. Each pass reads the player's status and then sends the
 * calls that are still needed. The session can change at every `await`, so each step reads it again.
 */
export function createPlayerSynchronizer(
  context: PlaybackContext,
  navigator: Navigator,
  gain: GainController,
): PlayerSynchronizer {
  const { session, audioPlayer, notices } = context;
  const nativeQueue = createNativeQueue(context);
  const sourceLoader = createSourceLoader(context, requestPass);
  let isPassRequested = false;
  let isRunning = false;
  let rejectionCount = 0;

  const isPlayIntended = (): boolean => selectIsPlayIntended(session.getState());

  function getActiveTrackId(): string | undefined {
    const item = nativeQueue.getEntries()[0]?.item;
    return item?.kind === 'track' ? item.trackId : undefined;
  }

  /** While paused, a track is loaded only for the seek bar of a notification that already shows. */
  function shouldLoad(item: QueueItem): boolean {
    if (session.getState().loadState !== 'pending') return false;
    return isPlayIntended() || (item.kind === 'track' && nativeQueue.getEntries().length > 0);
  }

  async function loadCurrentItem(item: QueueItem): Promise<void> {
    const { loadId } = session.getState();
    const source = sourceLoader.getSource(item, getActiveTrackId());
    if (source === 'failed') session.updateState({ loadState: 'failed' });
    if (source === 'failed' || source === 'pending') return;

    // A running player would consume the start of the item before the seek and the gain arrive.
    await nativeQueue.setPlayWhenReady(false);
    await nativeQueue.loadItem(item, source);
    const positionMs = session.getPositionMs();
    if (positionMs > 0) await audioPlayer.seekTo(positionMs);
    if (session.getState().loadId !== loadId || session.getState().loadState !== 'pending') return;
    // The same item follows itself under repeat-one, and needs a request of its own then.
    sourceLoader.cancelRequest();
    session.updateState({ loadState: 'loaded', isRestoredSelection: false });
  }

  async function performSeek(): Promise<void> {
    const { seekRequest } = session.getState();
    if (!seekRequest) return;
    await audioPlayer.seekTo(seekRequest.positionMs);
    if (session.getState().seekRequest === seekRequest) session.updateState({ seekRequest: null });
  }

  async function queueSuccessor(): Promise<void> {
    const successor = session.getState().musicQueue.items[navigator.findSuccessorIndex()];
    const queuedItem = nativeQueue.getEntries()[1]?.item;
    if (queuedItem === successor) return;
    if (queuedItem) {
      await nativeQueue.removeEntry(1);
      requestPass();
    } else if (successor) {
      const source = sourceLoader.getSource(successor, getActiveTrackId());
      if (source === 'failed' || source === 'pending') return;
      await nativeQueue.appendItem(successor, source);
      sourceLoader.cancelRequest();
    }
  }

  async function applySession(): Promise<void> {
    const isLoaded = (): boolean => session.getState().loadState === 'loaded';
    if (!isPlayIntended()) await nativeQueue.setPlayWhenReady(false);

    const item = selectCurrentItem(session.getState());
    if (!item || session.getState().pauseReason === 'closed') {
      sourceLoader.cancelRequest();
      await nativeQueue.clear();
      return;
    }
    if (shouldLoad(item)) await loadCurrentItem(item);
    else if (!isLoaded()) sourceLoader.cancelRequest();

    if (isLoaded()) await performSeek();
    // While a source is pending, the player is muted and not paused, so the notification offers Pause.
    if (isPlayIntended()) await nativeQueue.setPlayWhenReady(true);
    else if (!isLoaded() && !shouldLoad(item)) await stopUnlessInterrupted();
    if (isLoaded()) await queueSuccessor();
    await nativeQueue.showMetadata(item);
  }

  /** Stopping abandons audio focus, after which the end of a call would not be reported. */
  async function stopUnlessInterrupted(): Promise<void> {
    if (session.getState().pauseReason !== 'interruption') await nativeQueue.stop();
  }

  async function runPass(): Promise<void> {
    await applyNativeStatus({ session, navigator, nativeQueue });
    const wasPlayIntended = isPlayIntended();
    await applySession();
    if (!wasPlayIntended && !isPassRequested) gain.resetGain();
    else gain.updateGain();
    // The native player holds no wake lock of its own after an error, a stop or the end of an item.
    await nativeQueue.setWakeLock(isPlayIntended() && !session.getState().isAudible);
  }

  /** Retries once, then closes the player, which gives the next Play a known state to start from. */
  function handleRejectedCall(): void {
    rejectionCount += 1;
    if (rejectionCount === 1) return requestPass();
    if (isPlayIntended()) {
      notices.showNotice({ messageKey: 'playback.playerFailed', isError: true });
    }
    if (session.getState().pauseReason !== 'closed') session.reloadItem({ pauseReason: 'closed' });
  }

  async function runPasses(): Promise<void> {
    isRunning = true;
    // Lets the command that made the request finish first.
    await Promise.resolve();
    while (isPassRequested) {
      isPassRequested = false;
      await runPass().then(() => (rejectionCount = 0), handleRejectedCall);
    }
    isRunning = false;
  }

  function requestPass(): void {
    isPassRequested = true;
    if (!isRunning) void runPasses();
  }

  session.addListener(requestPass);
  context.library.store.subscribe((state, previous) => {
    if (state.catalog !== previous.catalog) requestPass();
  });
  context.settings.store.subscribe((state, previous) => {
    if (state.settings.showFileNames !== previous.settings.showFileNames) requestPass();
  });

  return { requestPass };
}
