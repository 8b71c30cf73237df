import type { TimeOfDay } from '../../platform/TimePicker';
import { MINUTE_MS } from './SleepTimer';

/**
 * Returns the first instant after `nowMs` at which the local clock reads `time`. A time that a
 * daylight-saving change skips is shifted forward by the length of the gap.
 */
export function getNextOccurrenceMs({ hour, minute }: TimeOfDay, nowMs: number): number {
  const now = new Date(nowMs);
  const getOccurrence = (dayOffset: number): Date =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute);

  const today = getOccurrence(0);
  const tomorrow = getOccurrence(1);
  if (today.getTime() > nowMs) return today.getTime();

  // When the clock is set back, a time occurs twice, and the Date constructor returns the first.
  const offsetChangeMs = (tomorrow.getTimezoneOffset() - today.getTimezoneOffset()) * MINUTE_MS;
  const repeated = new Date(today.getTime() + offsetChangeMs);
  const isRepeated = repeated.getHours() === hour && repeated.getMinutes() === minute;
  return isRepeated && repeated.getTime() > nowMs ? repeated.getTime() : tomorrow.getTime();
}
