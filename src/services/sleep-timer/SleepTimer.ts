import { z } from 'zod';

export const MINUTE_MS = 60_000;
export const SLEEP_MINUTES_RANGE = { minimum: 1, maximum: 720 };

export const sleepMinutesSchema = z
  .int()
  .min(SLEEP_MINUTES_RANGE.minimum)
  .max(SLEEP_MINUTES_RANGE.maximum);

const sleepTimerSchema = z.object({
  /** How the user specified the deadline. For `trackEnd`, `endsAtMs` equals `startedAtMs`. */
  kind: z.enum(['minutes', 'clockTime', 'trackEnd']),
  startedAtMs: z.number(),
  endsAtMs: z.number(),
});

export const sleepTimerRecordSchema = z.object({
  timer: sleepTimerSchema.nullable(),
  /** Kept between timers. */
  mode: z.enum(['stopNow', 'afterTrack']),
});

export type SleepTimer = z.infer<typeof sleepTimerSchema>;
export type SleepTimerMode = z.infer<typeof sleepTimerRecordSchema>['mode'];

/** Returns null unless `text` is a whole number within `SLEEP_MINUTES_RANGE`. */
export function parseSleepMinutes(text: string): number | null {
  // NFKC maps the full-width digits of Chinese keyboards to ASCII.
  const digits = text.normalize('NFKC').trim();
  if (!/^\d+$/.test(digits)) return null;
  return sleepMinutesSchema.safeParse(Number(digits)).data ?? null;
}
