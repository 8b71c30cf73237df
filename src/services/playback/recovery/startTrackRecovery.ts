import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { Track } from '../../library/Track';
import { createTimer } from '../createTimer';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { Navigator } from '../session/createNavigator';
import { selectCurrentItem, selectIsPlayIntended } from '../session/SessionState';

const MOUNT_TIMEOUT_MS = 10_000;
/** A read from an unplugged drive can fail before Android reports the unmount. */
const UNMOUNT_REPORT_DELAY_MS = 1000;

/** Skips tracks that cannot play, stops on an eject, and waits for a late mount at start-up. */
export function startTrackRecovery(context: PlaybackContext, navigator: Navigator): void {
  const { session, library, notices, scheduler } = context;
  const recoveryTimer = createTimer(scheduler);
  /** The items that have failed in a row, so that a repeating queue of bad files stops. */
  const failedItemIds = new Set<number>();
  let skippedToLoadId: number | undefined;
  let isWaitingForMount = false;

  function getCurrentTrack(): Track | undefined {
    const item = selectCurrentItem(session.getState());
    return item?.kind === 'track' ? library.getTrack(item.trackId) : undefined;
  }

  function showError(messageKey: TranslationKey, track: Track): void {
    notices.showNotice({ messageKey, params: { title: track.title }, isError: true });
  }

  function skipFailedItem(itemId: number, track: Track): void {
    const { loadId, isPausingAtTrackEnd } = session.getState();
    if (loadId !== skippedToLoadId) failedItemIds.clear();
    failedItemIds.add(itemId);
    const index = navigator.findAdjacentIndex(
      1,
      (item) => !failedItemIds.has(item.id) && navigator.isPlayable(item),
    );
    if (!track.isMissing) showError('playback.trackUnplayable', track);
    else if (index < 0) showError('playback.trackMissing', track);

    if (index < 0) {
      session.pauseFor('paused');
    } else if (isPausingAtTrackEnd && !track.isMissing) {
      navigator.completeTrack();
    } else {
      skippedToLoadId = loadId + 1;
      session.loadItem(session.selectIndex(index));
    }
  }

  function recoverFromFailure(itemId: number, track: Track): void {
    const volume = library.store.getState().volumes.find(({ id }) => id === track.volumeId);
    isWaitingForMount =
      track.isMissing && !volume?.isMounted && session.getState().isRestoredSelection;
    if (isWaitingForMount) {
      recoveryTimer.start(MOUNT_TIMEOUT_MS, () => {
        showError('playback.volumeUnavailable', track);
        session.pauseFor('paused');
      });
    } else if (!track.isMissing && volume && volume.kind !== 'internal') {
      recoveryTimer.start(UNMOUNT_REPORT_DELAY_MS, () => skipFailedItem(itemId, track));
    } else {
      skipFailedItem(itemId, track);
    }
  }

  function handleChange(): void {
    const state = session.getState();
    const item = selectCurrentItem(state);
    if (item?.kind !== 'track' || state.loadState !== 'failed' || !selectIsPlayIntended(state)) {
      recoveryTimer.cancel();
      return;
    }
    const track = library.getTrack(item.trackId);
    if (!recoveryTimer.isRunning()) recoverFromFailure(item.id, track);
    else if (isWaitingForMount && !track.isMissing) session.reloadItem();
  }

  session.addListener(handleChange);
  library.store.subscribe(handleChange);
  library.addVolumeUnmountListener((volumeId) => {
    const track = getCurrentTrack();
    if (track?.volumeId !== volumeId) return;
    if (selectIsPlayIntended(session.getState())) showError('playback.volumeUnavailable', track);
    // A failed load stops the native player, which closes the file; a pause would keep it open.
    session.pauseFor('paused', { loadState: 'failed' });
  });
}
