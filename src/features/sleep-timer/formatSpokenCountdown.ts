import type { Translator } from '../../i18n/Translator';
import { MINUTE_MS } from '../../services/sleep-timer/SleepTimer';

/** Rounds up to whole minutes, since a screen reader repeats a focused label when it changes. */
export function formatSpokenCountdown(remainingMs: number, translator: Translator): string {
  if (remainingMs === 0) return translator.translate('sleepTimer.fadingOut');
  const duration = translator.formatSpokenDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
  return translator.translate('sleepTimer.timeLeft', { duration });
}
