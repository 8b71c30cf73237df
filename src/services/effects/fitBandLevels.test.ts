import { FIVE_BAND_LAYOUT, TEN_BAND_LAYOUT } from '../../../dev/fakes/createFakeAudioEffects';
import { fitBandLevels } from './fitBandLevels';

describe('fitBandLevels', () => {
  it('returns levels for the same band count unchanged', () => {
    const levels = [600, 300, -200, 200, 700];
    expect(fitBandLevels(levels, FIVE_BAND_LAYOUT)).toEqual(levels);
  });

  it('returns zeros for an empty array', () => {
    expect(fitBandLevels([], FIVE_BAND_LAYOUT)).toEqual([0, 0, 0, 0, 0]);
  });

  it('interpolates five levels to ten bands', () => {
    expect(fitBandLevels([900, 0, -900, 0, 900], TEN_BAND_LAYOUT)).toEqual([
      900, 500, 100, -300, -700, -700, -300, 100, 500, 900,
    ]);
  });

  it('interpolates ten levels to five bands', () => {
    const levels = [0, 0, 0, 400, 400, 800, 800, 1200, 1200, -300];
    expect(fitBandLevels(levels, FIVE_BAND_LAYOUT)).toEqual([0, 100, 600, 1100, -300]);
  });

  it('clamps levels to a narrower range', () => {
    const layout = { ...FIVE_BAND_LAYOUT, minLevelMb: -1000, maxLevelMb: 1000 };
    expect(fitBandLevels([1500, -1500, 0, 0, 0], layout)).toEqual([1000, -1000, 0, 0, 0]);
  });

  it('rounds levels to whole decibels without a negative zero', () => {
    expect(fitBandLevels([149, 150, -30, 0, 0], FIVE_BAND_LAYOUT)).toEqual([100, 200, 0, 0, 0]);
  });
});
