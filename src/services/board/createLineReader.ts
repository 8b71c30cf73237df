import { countUtf8Bytes } from './boardProtocol';

/** Excludes the line terminator. */
export const MAX_INPUT_LINE_BYTES = 256;

// A prefix of this length is over the limit even without a final CR, so the rest need not be kept.
const MAX_BUFFER_LENGTH = MAX_INPUT_LINE_BYTES + 2;

export interface LineReader {
  /** Returns the lines that `chunk` completes, without LF or CRLF. Omits empty and oversized lines. */
  readLines(chunk: string): string[];
}

export function createLineReader(): LineReader {
  let incompleteLine = '';
  return {
    readLines(chunk) {
      const lines = (incompleteLine + chunk).split('\n');
      incompleteLine = (lines.pop() ?? '').slice(0, MAX_BUFFER_LENGTH);
      return lines
        .map((line) => (line.endsWith('\r') ? line.slice(0, -1) : line))
        .filter((line) => line !== '' && countUtf8Bytes(line) <= MAX_INPUT_LINE_BYTES);
    },
  };
}
