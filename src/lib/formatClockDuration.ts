export function splitDuration(durationMs: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "3:48", or "1:03:48" from one hour. */
export function formatClockDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const leadingPart = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingPart}:${padTwoDigits(seconds)}`;
}
