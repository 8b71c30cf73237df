import fc from 'fast-check';

import { createLineReader } from './createLineReader';

const SEED = 7;

function readChunks(chunks) {
  const reader = createLineReader();
  return chunks.flatMap((chunk) => reader.readLines(chunk));
}

test.each([
  ['a line split across chunks', ['CMD:', 'NE', 'XT\n'], ['CMD:NEXT']],
  ['two lines in one chunk', ['CMD:PLAY\nCMD:NEXT\n'], ['CMD:PLAY', 'CMD:NEXT']],
  ['CRLF split across chunks', ['CMD:NEXT\r', '\n'], ['CMD:NEXT']],
  ['an unterminated line', ['CMD:NEXT'], []],
  ['empty lines', ['\n\r\n'], []],
  ['a line of 256 bytes with CRLF', ['x'.repeat(256), '\r', '\n'], ['x'.repeat(256)]],
  ['a line of 257 bytes', [`${'x'.repeat(257)}\nCMD:NEXT\n`], ['CMD:NEXT']],
  ['a line of 129 two-byte characters', [`${'é'.repeat(129)}\n`], []],
  ['a command at the end of an oversized line', ['x'.repeat(300), 'CMD:NEXT\n'], []],
  ['an oversized line with CR as byte 257', [`${'x'.repeat(256)}\rtail`, '\n'], []],
])('readLines handles %s', (_name, chunks, expectedLines) => {
  expect(readChunks(chunks)).toEqual(expectedLines);
});

describe('with random input', () => {
  const chunksArbitrary = fc.array(
    fc.oneof(
      fc.constantFrom('\n', '\r', '\r\n', 'CMD:', 'NEXT', 'x'.repeat(255)),
      fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    ),
    { maxLength: 40, size: 'max' },
  );

  function assertForEveryInput(assertChunks) {
    fc.assert(fc.property(chunksArbitrary, assertChunks), { seed: SEED, numRuns: 500 });
  }

  test('readLines returns the same lines however the input is split', () => {
    assertForEveryInput((chunks) => {
      expect(readChunks(chunks)).toEqual(readChunks([chunks.join('')]));
    });
  });

  test('readLines returns no line over 256 bytes', () => {
    assertForEveryInput((chunks) => {
      expect(readChunks(chunks).filter((line) => Buffer.byteLength(line) > 256)).toEqual([]);
    });
  });

  test('readLines recovers at the next newline', () => {
    assertForEveryInput((chunks) => {
      expect(readChunks([...chunks, '\nCMD:NEXT\n']).at(-1)).toBe('CMD:NEXT');
    });
  });
});
