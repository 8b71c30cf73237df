import { computeBandLevels } from './computeBandLevels';

function createToneFrame(frequencyHz: number, sampleRateHz = 44_100) {
  const binWidthHz = sampleRateHz / 1024;
  const binLevels = new Uint8Array(512);
  binLevels[Math.round(frequencyHz / binWidthHz)] = 200;
  return { binLevels, binWidthHz };
}

describe('computeBandLevels', () => {
  it.each([
    [1000, 32, 44_100, 16],
    [1000, 32, 48_000, 16],
    [1000, 32, 96_000, 16],
    [1000, 8, 44_100, 4],
    [15_000, 32, 44_100, 31],
  ])('maps %i Hz with %i bands at %i Hz to band %i only', (toneHz, bandCount, rateHz, index) => {
    const expected = Array.from({ length: bandCount }, (_, band) => (band === index ? 200 : 0));
    expect(computeBandLevels(createToneFrame(toneHz, rateHz), bandCount)).toEqual(expected);
  });

  it('fills the bands that are narrower than a bin', () => {
    const frame = { binLevels: new Uint8Array(512).fill(90), binWidthHz: 44_100 / 1024 };
    expect(computeBandLevels(frame, 32)).toEqual(Array(32).fill(90));
  });

  it('returns 0 for bands above the Nyquist frequency', () => {
    const frame = { binLevels: new Uint8Array(512).fill(90), binWidthHz: 8000 / 1024 };
    expect(computeBandLevels(frame, 8)).toEqual([90, 90, 90, 90, 90, 90, 90, 0]);
  });
});
