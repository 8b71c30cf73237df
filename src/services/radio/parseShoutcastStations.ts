import { decodeXML } from 'entities/decode';

import { createDirectoryStation } from './createDirectoryStation';
import { parseGenreTags } from './genres';
import { parseXmlElement } from './parseXmlElement';
import type { Station } from './Station';

const TUNE_IN_URL = 'http://yp.shoutcast.com/sbin/tunein-station.pls';
const GENRE_ATTRIBUTES = ['genre', 'genre2', 'genre3', 'genre4', 'genre5'];

function parseStation(stationXml: string): Station | undefined {
  const attributes = parseXmlElement(stationXml)?.attributes;
  const readAttribute = (name: string): string => decodeXML(attributes?.[name] ?? '');
  const id = readAttribute('id');
  if (!/^\d+$/.test(id)) return undefined;
  return createDirectoryStation({
    name: readAttribute('name'),
    streamUrl: `${TUNE_IN_URL}?id=${id}`,
    mimeType: readAttribute('mt'),
    bitrate: readAttribute('br'),
    tags: parseGenreTags(GENRE_ATTRIBUTES.map(readAttribute).join(' ')),
  });
}

/** Throws when `xml` is not a station list, which is how the API reports a rejected key. */
export function parseShoutcastStations(xml: string): Station[] {
  if (!xml.includes('<stationlist')) throw new Error('SHOUTcast reply has no stationlist element');
  const stationsById = new Map<string, Station>();
  for (const [stationXml] of xml.matchAll(/<station\s[^<]*/g)) {
    const station = parseStation(stationXml);
    if (station) stationsById.set(station.id, station);
  }
  return [...stationsById.values()];
}
