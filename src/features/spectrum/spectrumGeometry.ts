export const BAR_COUNT = 32;
export const BARS_HEIGHT = 40;
export const SILENT_BARS: number[] = Array(BAR_COUNT).fill(0);

const MAX_BAND_LEVEL = 255;
const MAX_BAR_WIDTH = 6;
const BAR_WIDTH_RATIO = 0.56;
const DECAY_PER_FRAME = 0.07;

/** Returns bar lengths from 0 to 1. A bar rises to its band's level at once and falls slowly. */
export function advanceBars(bars: readonly number[], bandLevels: readonly number[]): number[] {
  return bandLevels.map((level, index) => {
    // Music is much louder in the bass, so the exponent falls from 2 to 1 towards the treble.
    const length = (level / MAX_BAND_LEVEL) ** (2 - index / (BAR_COUNT - 1));
    return Math.max(length, (bars[index] ?? 0) - DECAY_PER_FRAME);
  });
}

export function getBarWidth(totalWidth: number): number {
  'worklet';
  return Math.min(MAX_BAR_WIDTH, (totalWidth / BAR_COUNT) * BAR_WIDTH_RATIO);
}

/** Returns one vertical line a bar, mirrored around the centre. Round caps draw silence as dots. */
export function createBarsPath(bars: readonly number[], totalWidth: number): string {
  'worklet';
  const maxLength = BARS_HEIGHT - getBarWidth(totalWidth);
  let path = '';
  for (let index = 0; index < bars.length; index++) {
    const x = ((index + 0.5) * totalWidth) / BAR_COUNT;
    // A line of length 0 gets no caps on Android.
    const length = Math.max(0.1, (bars[index] ?? 0) * maxLength);
    path += `M${x.toFixed(1)} ${((BARS_HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  }
  return path;
}
