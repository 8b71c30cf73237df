import { createTimer } from '../createTimer';
import type { GainController } from '../native/createGainController';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { SleepCommands } from '../PlaybackService';
import type { Navigator } from '../session/createNavigator';
import { selectIsPlayIntended } from '../session/SessionState';

export function createSleepCommands(
  { session, scheduler }: PlaybackContext,
  navigator: Navigator,
  gain: GainController,
): Omit<SleepCommands, 'addResumeGuard'> {
  const fadeOutTimer = createTimer(scheduler);
  let resolveFadeOut: (() => void) | undefined;
  let trackEndRequest: { onComplete: () => void } | undefined;

  function endFadeOut(): void {
    fadeOutTimer.cancel();
    resolveFadeOut?.();
    resolveFadeOut = undefined;
  }

  session.addListener(() => {
    const state = session.getState();
    if (!resolveFadeOut || selectIsPlayIntended(state)) return;
    endFadeOut();
    // A call that arrives during the fade must not resume playback when it ends.
    if (state.pauseReason === 'interruption') session.pauseFor('paused');
  });

  navigator.addTrackEndPauseListener(() => {
    const request = trackEndRequest;
    trackEndRequest = undefined;
    request?.onComplete();
  });

  return {
    fadeOutAndPause(durationMs) {
      endFadeOut();
      if (!session.getState().isAudible) {
        if (session.getState().pauseReason !== 'unreachable') session.pauseFor('paused');
        return Promise.resolve();
      }
      gain.startFadeOut(durationMs);
      fadeOutTimer.start(durationMs, () => session.pauseFor('paused'));
      return new Promise((resolve) => (resolveFadeOut = resolve));
    },
    cancelFadeOut() {
      endFadeOut();
      gain.cancelFadeOut();
    },
    pauseAtTrackEnd(onComplete) {
      const request = { onComplete };
      trackEndRequest = request;
      session.updateState({ isPausingAtTrackEnd: true });
      return () => {
        if (trackEndRequest !== request) return;
        trackEndRequest = undefined;
        session.updateState({ isPausingAtTrackEnd: false });
      };
    },
  };
}
