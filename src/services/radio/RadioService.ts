import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../lib/createEmitter';
import type { StationSearch } from './createStationSearch';
import type { CustomStationErrors, CustomStationInput } from './customStationInput';
import type { RadioRecord } from './RadioRecord';
import type { Station } from './Station';

export interface RadioState {
  isRestored: boolean;
  isOnline: boolean;
  /** In the user's order. Each is a full copy, so it outlives its directory entry. */
  favourites: Station[];
  customStations: Station[];
}

export type CustomStationEvent =
  { type: 'edited'; station: Station } | { type: 'deleted'; stationId: string };

export interface RadioService {
  store: StoreApi<RadioState>;
  search: StationSearch;
  restoreState(): Promise<void>;
  /** Appends `station` to the favourites, or removes it and offers Undo. */
  toggleFavourite(station: Station): Promise<void>;
  moveFavourite(fromIndex: number, toIndex: number): Promise<void>;
  /** Adds a station, or edits the one with `stationId`. Saves nothing when it returns errors. */
  saveCustomStation(
    input: CustomStationInput,
    stationId?: string,
  ): Promise<CustomStationErrors | undefined>;
  /** Also removes the station from the favourites, and offers Undo. */
  deleteCustomStation(stationId: string): Promise<void>;
  /** Lets the queue, which holds copies of stations, follow the user's changes. */
  addCustomStationListener(listener: (event: CustomStationEvent) => void): Unsubscribe;
  getBackupData(): RadioRecord;
  /** False before the restore, and when the stored record is unreadable or from a newer version. */
  isWritable(): boolean;
  /** False when the service is not writable, or the merge would exceed MAX_SAVED_STATION_COUNT. */
  canMergeBackupData(record: RadioRecord): boolean;
  /**
   * Synchronously appends the stations of `record` that are not saved yet, deletes nothing, and
   * schedules the write. Resolves to whether it was stored. Throws past the limit.
   */
  mergeBackupData(record: RadioRecord): Promise<boolean>;
}

export function selectIsFavourite(state: RadioState, stationId: string): boolean {
  return state.favourites.some((station) => station.id === stationId);
}
