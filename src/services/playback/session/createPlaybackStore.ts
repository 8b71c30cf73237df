import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { PlaybackContext } from '../PlaybackDependencies';
import type { PlaybackState, PlaybackStatus } from '../PlaybackService';
import { describeItem } from './describeItem';
import {
  selectActiveQueue,
  selectCurrentItem,
  selectIsPlayIntended,
  type SessionState,
} from './SessionState';

function selectStatus(state: SessionState): PlaybackStatus {
  if (state.pauseReason === 'unreachable') return 'unreachable';
  if (state.pauseReason !== null) return 'paused';
  if (state.isAudible) return 'playing';
  return state.isReconnecting ? 'reconnecting' : 'loading';
}

/** Derives the public state from the session, the library and the settings. */
export function createPlaybackStore(context: PlaybackContext): StoreApi<PlaybackState> {
  const { session, library, settings } = context;

  function deriveState(previous?: PlaybackState): PlaybackState {
    const state = session.getState();
    const { items, currentIndex, source } = selectActiveQueue(state);
    const item = selectCurrentItem(state);
    const nowPlaying = item ? describeItem(context, item) : null;
    return {
      isRestored: previous?.isRestored ?? false,
      items,
      currentIndex,
      currentItemId: item?.id ?? null,
      source,
      isShuffled: state.musicQueue.unshuffledItems !== null,
      repeatMode: state.repeatMode,
      canReturnToMusic: state.stationQueue !== null && state.musicQueue.items.length > 0,
      nowPlaying:
        previous && shallow(previous.nowPlaying, nowPlaying) ? previous.nowPlaying : nowPlaying,
      isPlayIntended: selectIsPlayIntended(state),
      status: selectStatus(state),
    };
  }

  const store = createStore<PlaybackState>(() => deriveState());

  function publishState(): void {
    const state = deriveState(store.getState());
    if (!shallow(store.getState(), state)) store.setState(state);
  }

  session.addListener(publishState);
  library.store.subscribe(publishState);
  settings.store.subscribe(publishState);
  return store;
}
