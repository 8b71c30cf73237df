import { interpolateValues } from '../../lib/interpolateValues';
import type { SpectrumFrame } from '../../platform/SpectrumAnalyzer';

const MIN_FREQUENCY_HZ = 50;
const MAX_FREQUENCY_HZ = 16_000;

/** Returns the peak level, from 0 to 255, of each of `bandCount` logarithmically spaced bands. */
export function computeBandLevels(frame: SpectrumFrame, bandCount: number): number[] {
  const { binLevels, binWidthHz } = frame;
  const bandRatio = (MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ) ** (1 / bandCount);

  return Array.from({ length: bandCount }, (_, bandIndex) => {
    const startBin = (MIN_FREQUENCY_HZ * bandRatio ** bandIndex) / binWidthHz;
    const endBin = startBin * bandRatio;
    const levels = binLevels.subarray(Math.ceil(startBin), Math.ceil(endBin));
    if (levels.length > 0) return Math.max(...levels);
    // A low band can be narrower than one bin.
    return Math.round(interpolateValues(binLevels, (startBin + endBin) / 2));
  });
}
