import fc from 'fast-check';

import { formatSpectrumLine, formatTrackLine, parseCommandLine } from './boardProtocol';
import { readProtocolFixture } from './testing/readProtocolFixture';

const SEED = 7;
const textArbitrary = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
const trackArbitrary = fc.record({
  title: textArbitrary,
  artist: textArbitrary,
  isPlaying: fc.boolean(),
  positionMs: fc.nat(),
  durationMs: fc.nat(),
});

function assertForEveryTrackLine(assertLine) {
  const property = fc.property(trackArbitrary, (track) => assertLine(formatTrackLine(track)));
  fc.assert(property, { seed: SEED });
}

test.each(readProtocolFixture('track'))('formatTrackLine formats $name', ({ input, line }) => {
  expect(formatTrackLine(input)).toBe(`${line}\n`);
});

test.each([NaN, Infinity, -1])('formatTrackLine writes a time of %d ms as 0', (timeMs) => {
  const track = { title: 'Song', isPlaying: true, positionMs: timeMs, durationMs: timeMs };

  expect(formatTrackLine(track)).toBe('T:Song|A:|S:playing|P:0/0\n');
});

test('formatTrackLine fits any text into 192 bytes', () => {
  assertForEveryTrackLine((line) => expect(Buffer.byteLength(line)).toBeLessThanOrEqual(192));
});

test('formatTrackLine turns any text into one line of four fields', () => {
  assertForEveryTrackLine((line) =>
    expect(line).toMatch(/^T:[^|\p{Cc}]*\|A:[^|\p{Cc}]*\|S:(playing|paused)\|P:\d+\/\d+\n$/u),
  );
});

test('formatTrackLine never splits a surrogate pair', () => {
  assertForEveryTrackLine((line) => expect(Buffer.from(line).toString()).toBe(line));
});

test.each(readProtocolFixture('spectrum'))('formatSpectrumLine formats $name', (row) => {
  expect(formatSpectrumLine(row.input)).toBe(`${row.line}\n`);
});

test.each(readProtocolFixture('command'))('parseCommandLine reads $line as $name', (row) => {
  expect(parseCommandLine(row.line)).toBe(row.name);
});

test.each(readProtocolFixture('ignored'))('parseCommandLine ignores $name', ({ line }) => {
  expect(parseCommandLine(line)).toBeUndefined();
});
