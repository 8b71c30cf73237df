import { clampNumber } from '../../lib/clampNumber';
import { interpolateValues } from '../../lib/interpolateValues';
import type { EqualizerLayout } from '../../platform/AudioEffects';

export const BAND_STEP_MB = 100;

/**
 * Returns one level a band of `layout`, in whole decibels and within its range. Levels for another
 * band count are interpolated, with the lowest and the highest bands aligned.
 */
export function fitBandLevels(bandLevelsMb: readonly number[], layout: EqualizerLayout): number[] {
  const bandCount = layout.centerFrequenciesHz.length;
  const lastSourceIndex = Math.max(bandLevelsMb.length - 1, 0);
  return Array.from({ length: bandCount }, (_, index) => {
    const sourceIndex = (index * lastSourceIndex) / Math.max(bandCount - 1, 1);
    const stepCount = Math.round(interpolateValues(bandLevelsMb, sourceIndex) / BAND_STEP_MB);
    // Math.round returns -0 for small negative values, which would be displayed as "-0 dB".
    return clampNumber(stepCount * BAND_STEP_MB, layout.minLevelMb, layout.maxLevelMb) || 0;
  });
}
