import { clampNumber } from '../../lib/clampNumber';
import type { EqualizerLayout } from '../../platform/AudioEffects';
import { BAND_STEP_MB } from '../../services/effects/fitBandLevels';

export const PLOT_HEIGHT = 220;
/** Keeps a handle's 48 dp touch target inside the plot at the ends of the range. */
export const PLOT_INSET = 24;
const TRAVEL_HEIGHT = PLOT_HEIGHT - 2 * PLOT_INSET;

export function getLevelY(levelMb: number, { minLevelMb, maxLevelMb }: EqualizerLayout): number {
  return PLOT_INSET + ((maxLevelMb - levelMb) / (maxLevelMb - minLevelMb)) * TRAVEL_HEIGHT;
}

/** The inverse of `getLevelY`, rounded to whole decibels and clamped to the range. */
export function getLevelAtY(y: number, { minLevelMb, maxLevelMb }: EqualizerLayout): number {
  const levelMb = maxLevelMb - ((y - PLOT_INSET) / TRAVEL_HEIGHT) * (maxLevelMb - minLevelMb);
  return clampNumber(Math.round(levelMb / BAND_STEP_MB) * BAND_STEP_MB, minLevelMb, maxLevelMb);
}

/** When the bands overflow, half a column stays visible at the edge to show that they scroll. */
export function getColumnWidth(viewportWidth: number, bandCount: number, minWidth: number): number {
  if (viewportWidth / bandCount >= minWidth) return viewportWidth / bandCount;
  const wholeColumnCount = Math.max(1, Math.floor(viewportWidth / minWidth - 0.5));
  return Math.max(minWidth, viewportWidth / (wholeColumnCount + 0.5));
}

/** Returns a curve through the centre of each column that is level there, so it never overshoots. */
export function createCurvePath(handleYs: readonly number[], columnWidth: number): string {
  return handleYs
    .map((y, index) => {
      const x = (index + 0.5) * columnWidth;
      if (index === 0) return `M${x} ${y}`;
      const controlX = index * columnWidth;
      return `C${controlX} ${handleYs[index - 1]} ${controlX} ${y} ${x} ${y}`;
    })
    .join('');
}
