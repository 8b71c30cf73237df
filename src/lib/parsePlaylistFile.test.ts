import fc from 'fast-check';

import { parsePlaylistFile } from './parsePlaylistFile';

describe('parsePlaylistFile', () => {
  it.each(['', '\n', '\uFEFF#EXTM3U\r\n', '[playlist]\nNumberOfEntries=0'])(
    'returns no entries for %j',
    (text) => expect(parsePlaylistFile(text).entryUris).toEqual([]),
  );

  it.each(['\n', '\r\n', '\r'])('reads M3U lines that end in %j', (lineEnding) => {
    const text = ['#EXTM3U', '\t#EXTINF:1,A, #1', 'a #1.mp3', '', ' b.mp3 '].join(lineEnding);
    expect(parsePlaylistFile(text)).toEqual({ format: 'm3u', entryUris: ['a #1.mp3', 'b.mp3'] });
  });

  it.each([
    ['#EXTINF:200,x\n#1 Crush.mp3', ['#1 Crush.mp3']],
    ['#EXTINF:200,x\n# old.mp3', []],
    ['#EXTM3U\n#old.mp3', []],
  ])('reads the line that starts with "#" in %j as the entries %j', (text, expectedUris) => {
    expect(parsePlaylistFile(text).entryUris).toEqual(expectedUris);
  });

  it('drops a byte order mark before the first entry', () => {
    expect(parsePlaylistFile('\uFEFFC:\\a.mp3').entryUris).toEqual(['C:\\a.mp3']);
  });

  it('orders PLS entries by number, whatever the case of their keys', () => {
    const text = '[Playlist]\nFile10=c\nFILE2=b\nfile1=a\nTitle1=A\nNumberOfEntries=1';
    expect(parsePlaylistFile(text)).toEqual({ format: 'pls', entryUris: ['a', 'b', 'c'] });
  });

  it('keeps an equals sign inside a PLS value', () => {
    const text = '[playlist]\nFile1 = http://example.test/?a=b';
    expect(parsePlaylistFile(text).entryUris).toEqual(['http://example.test/?a=b']);
  });

  it('recognises PLS without its header', () => {
    expect(parsePlaylistFile('File1=a\nTitle1=A')).toEqual({ format: 'pls', entryUris: ['a'] });
  });

  it.each(['#EXT-X-TARGETDURATION:10', '#EXT-X-STREAM-INF:BANDWIDTH=96000'])(
    'reports a file with %s as HLS without entries',
    (tag) => {
      expect(parsePlaylistFile(`#EXTM3U\n${tag}\npart`)).toEqual({ format: 'hls', entryUris: [] });
    },
  );

  it('reads a file whose title mentions an HLS tag as M3U', () => {
    expect(parsePlaylistFile('#EXTINF:1,#EXT-X-TARGETDURATION:1\na.mp3').format).toBe('m3u');
  });

  it('returns only trimmed, single-line parts of the input for arbitrary text', () => {
    const token = fc.oneof(
      fc.constantFrom('[playlist]', 'File', '1', '=', '#', '#EXT-X-MEDIA:', '\n', '\r', '\uFEFF'),
      fc.string({ unit: 'binary' }),
    );
    const property = fc.property(fc.array(token, { maxLength: 40 }), (tokens) => {
      const text = tokens.join('');
      for (const uri of parsePlaylistFile(text).entryUris) {
        expect(text).toContain(uri);
        expect(uri).toMatch(/^\S([^\r\n]*\S)?$/);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
