import { advanceBars } from './spectrumGeometry';

describe('advanceBars', () => {
  it('raises a resting bar to a full-scale level in one frame', () => {
    expect(advanceBars([0], [255])).toEqual([1]);
  });

  it('lowers a full bar by 7% in one silent frame', () => {
    expect(advanceBars([1], [0])[0]).toBeCloseTo(0.93);
  });

  it('never lowers a bar below 0', () => {
    expect(advanceBars([0.01], [0])).toEqual([0]);
  });
});
