import { clampNumber } from '../../../lib/clampNumber';
import type { GainController } from '../native/createGainController';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { TransportCommands } from '../PlaybackService';
import { findItemIndex } from '../queue/editQueue';
import type { RepeatMode } from '../queue/Queue';
import type { Navigator } from '../session/createNavigator';
import { describeItem } from '../session/describeItem';
import {
  selectActiveQueue,
  selectCurrentItem,
  selectIsPlayIntended,
} from '../session/SessionState';

const RESTART_THRESHOLD_MS = 3000;
const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

export function createTransportCommands(
  context: PlaybackContext,
  navigator: Navigator,
  gain: GainController,
): TransportCommands {
  const { session, settings, notices } = context;

  function play(): void {
    const state = session.getState();
    if (selectIsPlayIntended(state) || !selectCurrentItem(state)) return;
    const { fadeInEnabled, fadeInMs } = settings.store.getState().settings;
    if (fadeInEnabled) gain.startFadeIn(fadeInMs);
    // A station is loaded again, so that it rejoins the live stream.
    if (state.stationQueue || state.loadState !== 'loaded') {
      session.reloadItem({ pauseReason: null });
    } else {
      session.updateState({ pauseReason: null });
    }
  }

  function pause(): void {
    if (session.getState().pauseReason !== 'unreachable') session.pauseFor('paused');
  }

  function seekTo(targetMs: number): void {
    if (selectCurrentItem(session.getState())?.kind !== 'track' || Number.isNaN(targetMs)) return;
    const positionMs = clampNumber(targetMs, 0, session.getDurationMs() || Number.MAX_SAFE_INTEGER);
    session.setPositionMs(positionMs);
    session.updateState({ seekRequest: { positionMs } });
  }

  function skipToIndex(index: number): void {
    const { pauseReason, stationQueue, isAudible } = session.getState();
    if (isAudible && index === stationQueue?.currentIndex) return;
    // The listener never paused an unreachable station, so the next one plays.
    session.loadItem({
      ...session.selectIndex(index),
      pauseReason: pauseReason === 'unreachable' ? null : pauseReason,
    });
  }

  return {
    play,
    pause,
    seekTo,
    seekBy: (offsetMs) => seekTo(session.getPositionMs() + offsetMs),
    togglePlayback: () => (selectIsPlayIntended(session.getState()) ? pause() : play()),
    closePlayer: () => session.reloadItem({ pauseReason: 'closed' }),
    cycleRepeatMode() {
      const { repeatMode, stationQueue } = session.getState();
      if (!stationQueue) session.updateState({ repeatMode: NEXT_REPEAT_MODES[repeatMode] });
    },
    skipToNext() {
      const index = navigator.findAdjacentIndex(1);
      if (index >= 0) skipToIndex(index);
      else if (session.getState().musicQueue.items.some(navigator.isPlayable)) {
        navigator.rewindQueue();
      }
    },
    skipToPrevious() {
      const item = selectCurrentItem(session.getState());
      if (!item) return;
      const isPlayable = navigator.isPlayable(item);
      const shouldRestart = isPlayable && session.getPositionMs() > RESTART_THRESHOLD_MS;
      const index = shouldRestart ? -1 : navigator.findAdjacentIndex(-1);
      if (index >= 0) skipToIndex(index);
      else if (isPlayable) seekTo(0);
    },
    playItem(itemId) {
      const { items } = selectActiveQueue(session.getState());
      const index = findItemIndex(items, itemId);
      const item = items[index];
      if (!item) return;
      if (navigator.isPlayable(item)) {
        session.loadItem({ ...session.selectIndex(index), pauseReason: null });
      } else {
        const { title } = describeItem(context, item);
        notices.showNotice({ messageKey: 'playback.trackMissing', params: { title } });
      }
    },
  };
}
