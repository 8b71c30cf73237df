import { readFileSync } from 'node:fs';

/** Returns the rows of one kind from the fixture that the Arduino library's test also reads. */
export function readProtocolFixture(kind: 'track' | 'spectrum' | 'command' | 'ignored') {
  return readFileSync('arduino/test/protocol-lines.tsv', 'utf8')
    .split('\n')
    .map((row) => row.split('\t'))
    .filter(([rowKind]) => rowKind === kind)
    .map(([, name, line, inputJson]) => ({
      name,
      line,
      input: inputJson && JSON.parse(inputJson),
    }));
}
