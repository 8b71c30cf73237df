import type { FileStore } from '../../platform/FileStore';
import type { Scheduler } from '../../platform/Scheduler';
import { createStationIndex, type StationIndex } from './createStationIndex';
import type { Station } from './Station';

/** Each line is a JSON array of stations. A change to `Station` needs a new version in the name. */
export const STATION_CACHE_FILE_NAME = 'icecast-stations-v1.jsonl';
const STATIONS_PER_LINE = 500;

/** A complete copy of the directory. */
export interface DirectoryCopy {
  index: StationIndex;
  downloadTimeMs: number;
}

/** The cache is disposable, so a failure only costs a download: neither method rejects. */
export interface StationCache {
  /** Resolves to undefined when the file is absent, unreadable or damaged. */
  readCopy(): Promise<DirectoryCopy | undefined>;
  writeStations(stations: readonly Station[]): Promise<void>;
}

export function createStationCache(fileStore: FileStore, scheduler: Scheduler): StationCache {
  async function readCopy(): Promise<DirectoryCopy | undefined> {
    const downloadTimeMs = await fileStore.getCacheModifiedTimeMs(STATION_CACHE_FILE_NAME);
    if (downloadTimeMs === null) return undefined;
    const index = createStationIndex();
    let pendingText = '';
    await fileStore.readCacheFile(STATION_CACHE_FILE_NAME, async (text) => {
      const lines = (pendingText + text).split('\n');
      pendingText = lines.pop() ?? '';
      for (const line of lines) {
        index.addStations(JSON.parse(line) as Station[]);
        await scheduler.yieldToEventLoop();
      }
    });
    const isComplete = pendingText === '' && index.stations.length > 0;
    return isComplete ? { index, downloadTimeMs } : undefined;
  }

  async function writeStations(stations: readonly Station[]): Promise<void> {
    const writer = await fileStore.openCacheWriter(STATION_CACHE_FILE_NAME);
    try {
      for (let offset = 0; offset < stations.length; offset += STATIONS_PER_LINE) {
        const line = JSON.stringify(stations.slice(offset, offset + STATIONS_PER_LINE));
        await writer.appendText(`${line}\n`);
        await scheduler.yieldToEventLoop();
      }
      await writer.commitFile();
    } catch {
      await writer.discardFile();
    }
  }

  return {
    readCopy: () => readCopy().catch(() => undefined),
    writeStations: (stations) => writeStations(stations).catch(() => undefined),
  };
}
