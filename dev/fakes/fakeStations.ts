import type { Station } from '../../src/services/radio/Station';

type StationRow = [
  name: string,
  tags: string[],
  bitrate?: number,
  codec?: string,
  country?: string,
];

const STATION_ROWS: StationRow[] = [
  ['Jazz FM', ['jazz'], 128, 'MP3', 'DE'],
  ['Late Night Jazz Café', ['jazz', 'lounge'], 64, 'AAC+'],
  ['Smooth Harbour Radio', ['smooth jazz', 'jazz'], 192, 'MP3'],
  ['Blue Room', ['jazz', 'blues'], undefined, 'Ogg'],
  ['Swing Street', ['swing', 'jazz'], 128, 'MP3'],
  ['Piano Corner', ['smooth jazz', 'jazz'], 320, 'MP3', 'CH'],
  ['Brass Hall', ['jazz', 'funk'], 96, 'AAC'],
  ['Джаз на хвилях', ['jazz'], 128, 'MP3', 'UA'],
  ['Daybreak Hits', ['pop', 'top 40'], 128, 'MP3', 'GB'],
  ['Rádio Maré Alta', ['pop', 'latin'], 64, 'AAC+', 'BR'],
  ['Neon Avenue', ['80s', 'pop'], 192, 'MP3'],
  ['Cassette Club', ['90s', 'pop', 'dance'], 128, 'MP3', 'NL'],
  ['Fréquence Étoile', ['pop'], 128, 'MP3', 'FR'],
  ['海风音乐台', ['pop'], 48, 'AAC+', 'CN'],
  ['Granite Rock', ['classic rock', 'rock'], 256, 'MP3', 'US'],
  ['Garage Signal', ['rock', 'punk'], 128, 'Ogg'],
  ['Iron Valley', ['metal', 'rock'], 192, 'MP3', 'FI'],
  ['Basement Tapes', ['indie', 'rock'], 160, 'Opus'],
  ['Warehouse 9', ['techno', 'electronic'], 320, 'MP3', 'DE'],
  ['Rooftop Sessions', ['house', 'dance', 'electronic'], 192, 'AAC'],
  ['Slow Orbit', ['ambient', 'electronic'], 128, 'MP3'],
  ['Low Tide', ['chillout', 'lounge', 'ambient'], 96, 'AAC', 'ES'],
  ['Konzertsaal Süd', ['classical'], 320, 'MP3', 'AT'],
  ['String Quartet Radio', ['classical'], undefined, 'FLAC'],
  ['Baroque Mornings', ['classical'], 192, 'MP3', 'IT'],
  ['Corner Cypher', ['hip hop', 'rap'], 128, 'MP3', 'US'],
  ['Velvet Groove', ['soul', 'r&b', 'funk'], 192, 'MP3'],
  ['Dust Road Country', ['country'], 128, 'MP3', 'US'],
  ['Hearthside Folk', ['folk', 'country'], 96, 'MP3', 'IE'],
  ['Island Echo', ['reggae'], 128, 'MP3', 'JM'],
  ['Delta Porch', ['blues'], 128, 'MP3'],
  ['World Desk', ['news', 'talk'], 48, 'AAC+', 'GB'],
  ['City Bulletin', ['news'], 32, 'AAC+'],
  [
    'Golden Jukebox – the greatest hits of the fifties, sixties and seventies, all day and all night',
    ['oldies', '60s', '70s'],
    128,
    'MP3',
  ],
];

/** The first is "Jazz FM" at http://example.test/jazz. */
export const FAKE_STATIONS: Station[] = STATION_ROWS.map(
  ([name, tags, bitrate, codec, country], index) => {
    const streamUrl = `http://example.test/${index === 0 ? 'jazz' : `station-${index}`}`;
    return { id: streamUrl, source: 'directory', name, streamUrl, tags, bitrate, codec, country };
  },
);
