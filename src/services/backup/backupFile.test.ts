import fc from 'fast-check';

import { formatBackup, parseBackup } from './backupFile';
import { createBackup } from './testing/createBackup';

const backup = createBackup();
const text = formatBackup(backup);

it.each([
  ['as written', text],
  ['with a byte order mark and CRLF', `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`],
  ['minified', JSON.stringify(JSON.parse(text))],
  ['with an unknown field', JSON.stringify({ ...JSON.parse(text), note: 1 })],
])('parseBackup reads a backup %s', (_description, variant) => {
  expect(parseBackup(variant)).toEqual({ backup });
});

it('parseBackup reads a backup whose date is not ISO 8601, without the date', () => {
  const variant = text.replace(backup.createdAt, '10/01/2027');
  expect(parseBackup(variant)).toEqual({ backup: { ...backup, createdAt: undefined } });
});

it('parseBackup reads a name that holds U+FFFD', () => {
  const garbled = createBackup({ playlists: [{ name: 'Caf\uFFFD', trackIds: [] }] });
  expect(parseBackup(formatBackup(garbled))).toEqual({ backup: garbled });
});

it.each([
  ['an empty file', '', 'notBackup'],
  ['other JSON', '{"playlists":[]}', 'notBackup'],
  ['a truncated file', text.slice(0, -20), 'malformedJson'],
  ['a file saved as Latin-1', Buffer.from(text, 'latin1').toString('utf8'), 'notUtf8'],
  ['a newer format', text.replace('"formatVersion": 1', '"formatVersion": 2'), 'newerVersion'],
])('parseBackup refuses %s', (_description, variant, error) => {
  expect(parseBackup(variant)).toEqual({ error });
});

it.each([
  ['formatVersion', text.replace('"formatVersion": 1', '"formatVersion": null')],
  ['playlists.0.name', text.replace('Café', ' ')],
  ['playlists.0.trackIds.0', text.replace('internal/Music/a.mp3', 'a.mp3')],
  ['stations', text.replace('https://example.test/', 'file:///data/a')],
  ['presets.0.bassBoost', text.replace('"bassBoost": 500', '"bassBoost": 5000')],
  ['settings.theme', text.replace('"dark"', '"sepia"')],
])('parseBackup names the invalid field %s', (fieldPath, variant) => {
  expect(parseBackup(variant)).toEqual({ error: 'invalidField', fieldPath });
});

it('parseBackup returns an error or a backup that round-trips for a mutated file', () => {
  const lines = text.split('\n');
  const replaceValue = fc
    .tuple(fc.nat(lines.length - 1), fc.json({ maxDepth: 2 }))
    .map(([index, json]) =>
      lines
        .with(
          index,
          lines[index].replace(/(?<=: )[^,[{]+/, () => json),
        )
        .join('\n'),
    );
  const spliceText = fc
    .tuple(fc.nat(text.length), fc.nat(20), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(
      ([index, length, inserted]) => text.slice(0, index) + inserted + text.slice(index + length),
    );

  const property = fc.property(fc.oneof(replaceValue, spliceText), (mutated) => {
    const result = parseBackup(mutated);
    if ('error' in result) expect(result.error).toEqual(expect.any(String));
    else expect(parseBackup(formatBackup(result.backup))).toEqual(result);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
