import { clampNumber } from '../../../lib/clampNumber';
import { createTimer } from '../createTimer';
import type { PlaybackContext } from '../PlaybackDependencies';
import { selectIsPlayIntended } from '../session/SessionState';

const STEP_INTERVAL_MS = 50;
const TRACK_END_FADE_MS = 3000;

interface Ramp {
  durationMs: number;
  /** Undefined for a fade-in until audio starts. */
  startTimeMs?: number;
}

export interface GainController {
  /** Holds the gain at 0 until audio starts, then ramps it linearly to 1. */
  startFadeIn(durationMs: number): void;
  startFadeOut(durationMs: number): void;
  cancelFadeOut(): void;
  updateGain(): void;
  /** Returns the gain to 1. Call it only after the native player has paused. */
  resetGain(): void;
}

/** The gain is computed from the session and the clock, so an interrupted fade cannot stay low. */
export function createGainController(context: PlaybackContext): GainController {
  const { session, scheduler, audioPlayer } = context;
  const stepTimer = createTimer(scheduler);
  let fadeIn: Ramp | undefined;
  let fadeOut: Ramp | undefined;
  let nativeGain: number | undefined = 1;

  function sendGain(gain: number): void {
    if (gain === nativeGain) return;
    nativeGain = gain;
    audioPlayer
      .setGain(gain)
      // The retry sends the latest value, since later calls may have been made in the meantime.
      .catch(() => audioPlayer.setGain(nativeGain ?? gain))
      .catch(() => {
        nativeGain = undefined;
        stepTimer.start(STEP_INTERVAL_MS, updateGain);
      });
  }

  function getElapsedFraction({ startTimeMs, durationMs }: Ramp): number {
    if (startTimeMs === undefined) return 0;
    const elapsedMs = scheduler.getTimeMs() - startTimeMs;
    // A clock that was set back ends the ramp.
    return elapsedMs < 0 || elapsedMs >= durationMs ? 1 : elapsedMs / durationMs;
  }

  /** Infinity unless playback pauses at the end of a track of known length. */
  function getMsUntilTrackEndPause(): number {
    const durationMs = session.getState().isPausingAtTrackEnd ? session.getDurationMs() : 0;
    return durationMs > 0 ? durationMs - session.getPositionMs() : Infinity;
  }

  function updateGain(): void {
    const state = session.getState();
    stepTimer.cancel();
    if (!selectIsPlayIntended(state)) {
      fadeIn = undefined;
      fadeOut = undefined;
      return;
    }
    if (fadeIn && state.isAudible) fadeIn.startTimeMs ??= scheduler.getTimeMs();
    if (fadeIn && getElapsedFraction(fadeIn) === 1) fadeIn = undefined;

    const remainingMs = getMsUntilTrackEndPause();
    sendGain(
      Math.min(
        // Until the current item has loaded, the native player still holds the previous one.
        state.loadState === 'loaded' ? 1 : 0,
        fadeIn ? getElapsedFraction(fadeIn) : 1,
        fadeOut ? 1 - getElapsedFraction(fadeOut) : 1,
        clampNumber(remainingMs / TRACK_END_FADE_MS, 0, 1),
      ),
    );

    const nextStepMs = fadeIn || fadeOut ? 0 : remainingMs - TRACK_END_FADE_MS;
    if (state.isAudible && nextStepMs < Infinity) {
      stepTimer.start(Math.max(nextStepMs, STEP_INTERVAL_MS), updateGain);
    }
  }

  session.addListener(updateGain);

  return {
    updateGain,
    resetGain: () => sendGain(1),
    startFadeIn(durationMs) {
      fadeIn = { durationMs };
    },
    startFadeOut(durationMs) {
      fadeOut = { durationMs, startTimeMs: scheduler.getTimeMs() };
      updateGain();
    },
    cancelFadeOut() {
      fadeOut = undefined;
      updateGain();
    },
  };
}
