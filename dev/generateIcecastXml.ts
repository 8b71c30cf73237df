import { escapeUTF8 } from 'entities/escape';
import fc from 'fast-check';

// prettier-ignore
const NAME_WORDS = [
  'Radio', 'FM', 'Jazz', 'Rock', 'Hits', 'Classic', 'Wave', 'City', 'Sound', 'Live', 'Star', 'Night',
  'Harbour', 'Valley', 'Nova', 'Antenne', 'Deep', 'Gold', 'Energy', 'Campus', 'Sunrise', 'Metro',
  'Country', 'Dance', 'Lounge', 'Voice', 'Planet', 'Beat', 'Ocean', 'Pulse', 'Retro', 'Urban',
  'Café', 'Rádio', 'Süd', 'Хвиля', '音乐', 'R&B', "Rock'n'Roll", 'Caf&eacute;',
];
// prettier-ignore
const GENRE_WORDS = [
  'various', 'null', 'misc', 'pop', 'rock', 'dance', 'house', 'jazz', 'oldies', '80s', 'top 40',
  'hop hip', 'christian', 'electronic', 'country', 'ambient', 'talk', 'news', 'classical', 'smooth',
  'bass and drum', 'reggae', 'metal', 'Lounge',
];

const entryArbitrary = fc.record({
  nameWords: fc.array(fc.constantFrom(...NAME_WORDS), { minLength: 1, maxLength: 5 }),
  genreWords: fc.array(fc.constantFrom(...GENRE_WORDS), { minLength: 1, maxLength: 3 }),
  mimeType: fc.constantFrom('audio/mpeg', 'audio/mpeg', 'audio/aacp', 'application/ogg'),
  bitrate: fc.constantFrom('128', '128', '64', '192', '320', '128000', 'Quality 4,00', 'vbr', '0'),
});

export interface IcecastXmlOptions {
  seed: number;
  /** The number of playable entries, each with its own URL on example.test. */
  stationCount: number;
  /** The number of further entries that have no URL, spread evenly. */
  urlLessEntryCount?: number;
}

/** Returns one `<entry>` element with the given fields, escaped, in the given order. */
export function formatIcecastEntry(fields: Record<string, string>): string {
  const lines = Object.entries(fields).map(
    ([tagName, text]) => `    <${tagName}>${escapeUTF8(text)}</${tagName}>\n`,
  );
  return `  <entry>\n${lines.join('')}  </entry>\n`;
}

export function formatIcecastDocument(entries: readonly string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<directory>\n${entries.join('')}</directory>\n`;
}

/** Returns a yp.xml with the irregularities of the real one. Equal options give equal text. */
export function generateIcecastXml(options: IcecastXmlOptions): string {
  const { seed, stationCount, urlLessEntryCount = 0 } = options;
  const entryCount = stationCount + urlLessEntryCount;
  const countStationsBefore = (index: number): number =>
    Math.floor((index * stationCount) / entryCount);
  const entries = fc.sample(entryArbitrary, { seed, numRuns: entryCount, unbiased: true });
  return formatIcecastDocument(
    entries.map(({ nameWords, genreWords, mimeType, bitrate }, index) => {
      const hasUrl = countStationsBefore(index + 1) > countStationsBefore(index);
      return formatIcecastEntry({
        server_name: nameWords.join(' '),
        server_type: mimeType,
        bitrate,
        samplerate: '0',
        channels: '0',
        listen_url: hasUrl ? `http://stream${index % 97}.example.test:8000/mount-${index}` : '',
        current_song: `Artist ${index} - Title`,
        genre: genreWords.join(' '),
      });
    }),
  );
}
