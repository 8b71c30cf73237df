import type { RadioRecord } from './RadioRecord';
import type { Station } from './Station';

function appendNewStations(
  stations: readonly Station[],
  candidates: readonly Station[],
): Station[] {
  const merged = [...stations];
  const knownKeys = new Set(stations.flatMap(getIdentityKeys));
  for (const candidate of candidates) {
    const keys = getIdentityKeys(candidate);
    if (keys.some((key) => knownKeys.has(key))) continue;
    for (const key of keys) knownKeys.add(key);
    merged.push(candidate);
  }
  return merged;
}

/** Two stations are the same when their ids match, or both their sources and their URLs. */
function getIdentityKeys(station: Station): string[] {
  return [station.id, `${station.source} ${station.streamUrl}`];
}

/** Appends the stations of `imported` that `current` lacks. `current` wins a conflict. */
export function mergeRadioRecords(current: RadioRecord, imported: RadioRecord): RadioRecord {
  const customStations = appendNewStations(current.customStations, imported.customStations);
  const customStationsByKey = new Map(
    customStations.flatMap((station) => getIdentityKeys(station).map((key) => [key, station])),
  );
  // A favourite custom station has to be the same record as its entry in `customStations`.
  const importedFavourites = imported.favourites.map(
    (favourite) =>
      getIdentityKeys(favourite)
        .map((key) => customStationsByKey.get(key))
        .find(Boolean) ?? favourite,
  );
  return { customStations, favourites: appendNewStations(current.favourites, importedFavourites) };
}
