import type { Unsubscribe } from '../../../lib/createEmitter';
import type { AudioFocusChange } from '../../../platform/AudioPlayer';
import type { Session } from '../session/createSession';
import { selectIsPlayIntended } from '../session/SessionState';

export interface AudioFocusHandler {
  handleFocusChange(change: AudioFocusChange): void;
  /** Turns a pause that would end with the call into one that lasts. */
  cancelPendingResume(): void;
  addResumeGuard(canResume: () => boolean): Unsubscribe;
}

export function createAudioFocusHandler(session: Session, play: () => void): AudioFocusHandler {
  const resumeGuards = new Set<() => boolean>();

  const isResumePending = (): boolean => session.getState().pauseReason === 'interruption';

  function cancelPendingResume(): void {
    if (isResumePending()) session.pauseFor('paused');
  }

  return {
    cancelPendingResume,
    handleFocusChange(change) {
      if (selectIsPlayIntended(session.getState())) {
        if (change === 'transientLoss') session.pauseFor('interruption');
        if (change === 'permanentLoss') session.pauseFor('paused');
      } else if (isResumePending() && change !== 'transientLoss') {
        if (change === 'gain' && [...resumeGuards].every((canResume) => canResume())) play();
        else cancelPendingResume();
      }
    },
    addResumeGuard(canResume) {
      resumeGuards.add(canResume);
      return () => void resumeGuards.delete(canResume);
    },
  };
}
