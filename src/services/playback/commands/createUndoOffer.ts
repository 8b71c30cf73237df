import type { TranslationKey, TranslationParams } from '../../../i18n/TranslationKey';
import type { Notice } from '../../notices/createNoticeService';
import type { PlaybackContext } from '../PlaybackDependencies';
import { findItemIndex, getCurrentItem } from '../queue/editQueue';
import type { Queue } from '../queue/Queue';
import {
  selectActiveQueue,
  selectCurrentItem,
  selectIsPlayIntended,
  type SessionState,
} from '../session/SessionState';

/** Runs `edit` and shows the message with an Undo button. */
export type EditWithUndo = (
  edit: () => void,
  messageKey: TranslationKey,
  params?: TranslationParams,
) => void;

function hasSameItems(first: SessionState, second: SessionState): boolean {
  return (
    first.musicQueue.items === second.musicQueue.items &&
    first.stationQueue?.items === second.stationQueue?.items
  );
}

export function createUndoOffer({ session, notices }: PlaybackContext): EditWithUndo {
  let offer: { notice: Notice; editedState: SessionState } | undefined;

  // Undo restores a snapshot, which would discard any later edit.
  session.addListener(() => {
    if (!offer || hasSameItems(offer.editedState, session.getState())) return;
    notices.dismissNotice(offer.notice);
    offer = undefined;
  });

  /** Brings the items back around whichever item is current by now. */
  function restoreItems(queue: Queue): void {
    const currentItem = getCurrentItem(selectActiveQueue(session.getState()));
    const currentIndex = findItemIndex(queue.items, currentItem?.id);
    session.updateState(session.replaceActiveQueue({ ...queue, currentIndex }));
  }

  function restoreSelection(before: SessionState, after: SessionState, positionMs: number): void {
    const { musicQueue, stationQueue, keptPositionMs } = before;
    // A pause that came after the edit, such as an unplugged headset, stays in force.
    const wasPausedSince = selectIsPlayIntended(after) && !selectIsPlayIntended(session.getState());
    const shouldPlay = selectIsPlayIntended(before) && !wasPausedSince;
    session.loadItem({ musicQueue, stationQueue, keptPositionMs }, positionMs);
    if (shouldPlay) session.updateState({ pauseReason: null });
    else session.pauseFor('paused');
  }

  return (edit, messageKey, params) => {
    const before = session.getState();
    const positionMs = session.getPositionMs();
    edit();
    const after = session.getState();
    if (hasSameItems(before, after)) return;

    function undoEdit(): void {
      if (offer?.notice !== notice) return;
      if (selectCurrentItem(before) === selectCurrentItem(after)) {
        restoreItems(selectActiveQueue(before));
      } else {
        restoreSelection(before, after, positionMs);
      }
    }

    const notice: Notice = {
      messageKey,
      params,
      action: { labelKey: 'common.undo', onPress: undoEdit },
    };
    offer = { notice, editedState: after };
    notices.showNotice(notice);
  };
}
