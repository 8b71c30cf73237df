import fc from 'fast-check';

import { cleanTags, packDirectory, unpackDirectory } from './packedDirectory';

const optional = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const text = fc.string({ unit: fc.constantFrom('a', 'Я', '😀', '\t', '\n', '"', '\\', ' ', '0') });
const tags = fc.record({
  title: text.map((title) => `/${title}`),
  artist: optional(text),
  album: optional(text),
  durationMs: fc.integer({ min: 1 }),
  discNo: optional(fc.nat(9)),
  trackNo: optional(fc.nat(99)),
});

test('packing then unpacking keeps every field of any file', () => {
  const property = fc.property(fc.array(fc.tuple(text, tags), { minLength: 1 }), (entries) => {
    const files = entries.map(([name, fileTags], index) => ({
      ...cleanTags(fileTags),
      fileName: `${index}-${name}.mp3`,
      sizeBytes: 5_000_000_000,
      lastModifiedMs: 1_700_000_000_000,
      hasUnreadTags: false,
    }));
    expect(new Set(unpackDirectory(packDirectory('Music', files)))).toEqual(new Set(files));
  });
  fc.assert(property, { seed: 1 });
});

test('damaged rows unpack to one file a name, with a title and a finite duration', () => {
  const property = fc.property(text, text, (names, rows) => {
    const files = unpackDirectory({ fileNames: 'a.mp3/b.mp3', names, rows });
    const validFiles = files.filter((file) => file.title && Number.isFinite(file.durationMs));
    expect(validFiles.map((file) => file.fileName)).toEqual(['a.mp3', 'b.mp3']);
  });
  fc.assert(property, { seed: 1 });
});

test('cleanTags drops blank text and invalid numbers', () => {
  expect(cleanTags({ title: ' \0', durationMs: NaN, discNo: -1, trackNo: 0 })).toEqual({});
});
