import type { AudioPlayerStatus } from '../../../platform/AudioPlayer';
import type { Navigator } from '../session/createNavigator';
import type { Session } from '../session/createSession';
import { selectIsPlayIntended } from '../session/SessionState';
import type { NativeQueue } from './createNativeQueue';

interface Dependencies {
  session: Session;
  navigator: Navigator;
  nativeQueue: NativeQueue;
}

/** The native player has moved to its second entry by itself. */
function applyGaplessTransition({ session, navigator, nativeQueue }: Dependencies): void {
  const { musicQueue, seekRequest } = session.getState();
  const successorIndex = navigator.findSuccessorIndex();
  if (seekRequest) {
    session.reloadItem();
  } else if (musicQueue.items[successorIndex] === nativeQueue.getEntries()[1]?.item) {
    session.loadItem({ ...session.selectIndex(successorIndex), loadState: 'loaded' });
  } else {
    // The queue was edited too late for the native player to follow.
    navigator.completeTrack();
  }
}

function applyActiveItemStatus(dependencies: Dependencies, status: AudioPlayerStatus): void {
  const { session, navigator } = dependencies;
  const state = session.getState();
  if (status.state === 'error' || (status.state === 'ended' && state.stationQueue)) {
    session.updateState({ loadState: 'failed' });
  } else if (state.seekRequest) {
    // `status` describes the position before the seek.
  } else if (status.state === 'ended') {
    navigator.completeTrack();
  } else {
    session.setPositionMs(status.positionMs);
    session.updateState({
      isAudible: status.state === 'playing' && selectIsPlayIntended(state),
      measuredDurationMs: status.durationMs || state.measuredDurationMs,
    });
  }
}

/** Brings the session up to date with what the native player has done by itself. */
export async function applyNativeStatus(dependencies: Dependencies): Promise<void> {
  const { session, nativeQueue } = dependencies;
  const status = await nativeQueue.readStatus();
  if (!status) return;
  if (status.wasPausedBySystem) session.pauseFor('paused');

  const hasAdvanced = status.activeNativeItemId === nativeQueue.getEntries()[1]?.nativeItemId;
  const isLoaded = (): boolean => session.getState().loadState === 'loaded';
  if (hasAdvanced && isLoaded()) applyGaplessTransition(dependencies);
  if (isLoaded()) applyActiveItemStatus(dependencies, status);
  if (hasAdvanced) await nativeQueue.removeEntry(0);
}
