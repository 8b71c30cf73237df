import { createTextIndex } from '../../lib/createTextIndex';
import { GENRES } from './genres';
import type { Station } from './Station';

export const MAX_OFFERED_TAG_COUNT = 36;

export interface StationIndex {
  /** In insertion order. */
  readonly stations: readonly Station[];
  addStations(stations: readonly Station[]): void;
  /** Matches in the name precede matches in the tags. Without a query and a tag, nothing matches. */
  searchStations(query: string, tag: string | null): Station[];
  /** Returns the most frequent genres in a fixed order, so that a download does not shuffle them. */
  getTags(): string[];
}

export function createStationIndex(): StationIndex {
  const stations: Station[] = [];
  const textIndex = createTextIndex<Station>();
  const stationCountsByTag = new Map<string, number>();
  const countStations = (tag: string): number => stationCountsByTag.get(tag) ?? 0;

  return {
    stations,
    addStations(newStations) {
      for (const station of newStations) {
        stations.push(station);
        textIndex.addEntry(station, station.name, station.tags.join(' '));
        for (const tag of station.tags) stationCountsByTag.set(tag, countStations(tag) + 1);
      }
    },
    searchStations(query, tag) {
      if (tag === null) return textIndex.searchEntries(query, Infinity);
      const candidates = query.trim() === '' ? stations : textIndex.searchEntries(query, Infinity);
      return candidates.filter((station) => station.tags.includes(tag));
    },
    getTags() {
      const frequentGenres = GENRES.filter((genre) => countStations(genre) > 0)
        .sort((first, second) => countStations(second) - countStations(first))
        .slice(0, MAX_OFFERED_TAG_COUNT);
      return GENRES.filter((genre) => frequentGenres.includes(genre));
    },
  };
}
