import { getCurrentItem } from '../queue/editQueue';
import type { Queue } from '../queue/Queue';
import type { Session } from '../session/createSession';
import { selectActiveQueue, selectCurrentItem } from '../session/SessionState';

/** Interrupts playback only when `edit` changes which item is current. */
export function applyActiveQueueEdit(session: Session, edit: (queue: Queue) => Queue): void {
  const state = session.getState();
  const queue = edit(selectActiveQueue(state));
  const currentItem = getCurrentItem(queue);
  if (currentItem?.id === selectCurrentItem(state)?.id) {
    session.updateState(session.replaceActiveQueue(queue));
  } else if (state.stationQueue && !currentItem) {
    session.loadItem({ stationQueue: null, pauseReason: 'closed' }, state.keptPositionMs);
  } else {
    // Removing the last item in play order wraps to the first, which plays only under repeat.
    const previousQueue = selectActiveQueue(state);
    const hasWrapped =
      currentItem && previousQueue.items.indexOf(currentItem) < previousQueue.currentIndex;
    if (state.stationQueue || (hasWrapped && state.repeatMode === 'off')) {
      session.pauseFor('paused');
    }
    session.loadItem(session.replaceActiveQueue(queue));
  }
}
