import { parseSleepMinutes } from './SleepTimer';

describe('parseSleepMinutes', () => {
  it.each([
    ['1', 1],
    ['720', 720],
    [' 090 ', 90],
    ['２５', 25],
  ])('parses "%s" as %i', (text, expected) => {
    expect(parseSleepMinutes(text)).toBe(expected);
  });

  it.each(['', '0', '721', '-5', '1.5', '1,5', '1e2', '0x10', 'ten'])(
    'returns null for "%s"',
    (text) => {
      expect(parseSleepMinutes(text)).toBeNull();
    },
  );
});
