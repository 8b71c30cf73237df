import { createStore } from 'zustand/vanilla';

import type { TranslationKey } from '../../i18n/TranslationKey';
import { createEmitter } from '../../lib/createEmitter';
import type { NetworkMonitor } from '../../platform/NetworkMonitor';
import type { Scheduler } from '../../platform/Scheduler';
import type { NoticeService } from '../notices/createNoticeService';
import type { StorageService } from '../storage/StorageService';
import { createStationSearch } from './createStationSearch';
import { findCustomStationErrors, normalizeCustomStationInput } from './customStationInput';
import { mergeRadioRecords } from './mergeRadioRecords';
import type { RadioDirectory } from './RadioDirectory';
import { MAX_SAVED_STATION_COUNT, type RadioRecord, radioRecordSchema } from './RadioRecord';
import {
  type CustomStationEvent,
  type RadioService,
  type RadioState,
  selectIsFavourite,
} from './RadioService';
import type { Station } from './Station';

interface Dependencies {
  storage: StorageService;
  notices: NoticeService;
  scheduler: Scheduler;
  networkMonitor: NetworkMonitor;
  radioDirectory: RadioDirectory;
}

function omitStation(stations: readonly Station[], stationId: string): Station[] {
  return stations.filter((station) => station.id !== stationId);
}

function insertStation(stations: readonly Station[], station: Station, index: number): Station[] {
  const result = omitStation(stations, station.id);
  result.splice(index, 0, station);
  return result;
}

function replaceStation(stations: readonly Station[], replacement: Station): Station[] {
  return stations.map((station) => (station.id === replacement.id ? replacement : station));
}

/** Puts the station with `stationId` back where it was in `previous`, if it was there. */
function reinsertStation(stations: Station[], previous: Station[], stationId: string): Station[] {
  const index = previous.findIndex((station) => station.id === stationId);
  const station = previous[index];
  return station ? insertStation(stations, station, index) : stations;
}

function isWithinLimit({ favourites, customStations }: RadioRecord): boolean {
  return Math.max(favourites.length, customStations.length) <= MAX_SAVED_STATION_COUNT;
}

export function createRadioService(dependencies: Dependencies): RadioService {
  const { storage, notices, scheduler, networkMonitor, radioDirectory } = dependencies;
  const store = createStore<RadioState>(() => ({
    isRestored: false,
    isOnline: true,
    favourites: [],
    customStations: [],
  }));
  const record = storage.defineRecord({
    name: 'radio',
    formatVersion: 1,
    schema: radioRecordSchema,
    getData: getRecord,
  });
  const customStationEmitter = createEmitter<CustomStationEvent>();
  let restoration: Promise<void> | undefined;

  function getRecord(): RadioRecord {
    const { favourites, customStations } = store.getState();
    return { favourites, customStations };
  }

  function restoreState(): Promise<void> {
    restoration ??= (async () => {
      networkMonitor.addStateListener(({ isOnline }) => store.setState({ isOnline }));
      void networkMonitor.getState().then(({ isOnline }) => store.setState({ isOnline }));
      store.setState({ ...(await record.readData()), isRestored: true });
    })();
    return restoration;
  }

  /** Applies and stores `changes`, unless they exceed the limit, which the user is then told. */
  function updateRecord(changes: Partial<RadioRecord>): void {
    if (isWithinLimit({ ...getRecord(), ...changes })) {
      store.setState(changes);
      void record.saveData();
    } else {
      const params = { limit: MAX_SAVED_STATION_COUNT };
      notices.showNotice({ messageKey: 'radio.limitReached', params, isError: true });
    }
  }

  function offerUndo(messageKey: TranslationKey, station: Station, onPress: () => void): void {
    const params = { name: station.name };
    notices.showNotice({ messageKey, params, action: { labelKey: 'common.undo', onPress } });
  }

  function generateStationId(): string {
    const { favourites, customStations } = getRecord();
    const usedIds = new Set([...favourites, ...customStations].map((station) => station.id));
    let sequenceNumber = scheduler.getTimeMs();
    while (usedIds.has(`custom:${sequenceNumber}`)) sequenceNumber += 1;
    return `custom:${sequenceNumber}`;
  }

  return {
    store,
    search: createStationSearch(radioDirectory),
    restoreState,
    addCustomStationListener: customStationEmitter.addListener,
    getBackupData: getRecord,
    isWritable: record.isWritable,

    async toggleFavourite(station) {
      await restoreState();
      const { favourites, customStations } = getRecord();
      if (!selectIsFavourite(store.getState(), station.id)) {
        // The queue's copy of a custom station predates any later edit.
        const latest = customStations.find(({ id }) => id === station.id) ?? station;
        updateRecord({ favourites: [...favourites, latest] });
        return;
      }
      updateRecord({ favourites: omitStation(favourites, station.id) });
      offerUndo('radio.favouriteRemoved', station, () =>
        updateRecord({
          favourites: reinsertStation(getRecord().favourites, favourites, station.id),
        }),
      );
    },

    async moveFavourite(fromIndex, toIndex) {
      await restoreState();
      const { favourites } = getRecord();
      const station = favourites[fromIndex];
      if (!station || !favourites[toIndex]) return;
      updateRecord({ favourites: insertStation(favourites, station, toIndex) });
    },

    async saveCustomStation(rawInput, stationId) {
      await restoreState();
      const { favourites, customStations } = getRecord();
      const id = stationId ?? generateStationId();
      const input = normalizeCustomStationInput(rawInput);
      const otherStations = omitStation(customStations, id);
      if (otherStations.length >= MAX_SAVED_STATION_COUNT) return { streamUrl: 'limitReached' };
      const errors = findCustomStationErrors(input, otherStations);
      if (errors) return errors;

      const station: Station = { id, source: 'custom', ...input, tags: [] };
      const isNew = otherStations.length === customStations.length;
      updateRecord({
        favourites: replaceStation(favourites, station),
        customStations: isNew
          ? [...customStations, station]
          : replaceStation(customStations, station),
      });
      if (!isNew) customStationEmitter.emitEvent({ type: 'edited', station });
      return undefined;
    },

    async deleteCustomStation(stationId) {
      await restoreState();
      const { favourites, customStations } = getRecord();
      const station = customStations.find(({ id }) => id === stationId);
      if (!station) return;
      updateRecord({
        favourites: omitStation(favourites, stationId),
        customStations: omitStation(customStations, stationId),
      });
      customStationEmitter.emitEvent({ type: 'deleted', stationId });
      offerUndo('radio.streamDeleted', station, () =>
        updateRecord({
          favourites: reinsertStation(getRecord().favourites, favourites, stationId),
          customStations: reinsertStation(getRecord().customStations, customStations, stationId),
        }),
      );
    },

    canMergeBackupData: (imported) =>
      record.isWritable() && isWithinLimit(mergeRadioRecords(getRecord(), imported)),

    mergeBackupData(imported) {
      const merged = mergeRadioRecords(getRecord(), imported);
      if (!isWithinLimit(merged)) {
        throw new RangeError(`merged stations exceed maxCount=${MAX_SAVED_STATION_COUNT}`);
      }
      store.setState(merged);
      return record.saveData();
    },
  };
}
