import type { PlaybackContext } from '../PlaybackDependencies';
import type { StationCommands } from '../PlaybackService';
import { createQueue, getCurrentItem, removeItems, replaceItems } from '../queue/editQueue';
import type { Queue, QueueItem } from '../queue/Queue';
import { applyActiveQueueEdit } from './applyActiveQueueEdit';

function isStationItem(item: QueueItem, stationId: string): boolean {
  return item.kind === 'station' && item.station.id === stationId;
}

function getCurrentStreamUrl(queue: Queue): string | undefined {
  const item = getCurrentItem(queue);
  return item?.kind === 'station' ? item.station.streamUrl : undefined;
}

export function createStationCommands({ session }: PlaybackContext): StationCommands {
  return {
    playStations(stations, startIndex, source) {
      if (!stations[startIndex]) return;
      const { stationQueue, keptPositionMs } = session.getState();
      const items = stations.map((station): QueueItem => ({
        id: session.createItemId(),
        kind: 'station',
        station,
      }));
      session.loadItem({
        stationQueue: createQueue(items, startIndex, source),
        keptPositionMs: stationQueue ? keptPositionMs : session.getPositionMs(),
        pauseReason: null,
      });
    },
    returnToMusic() {
      const { stationQueue, musicQueue, keptPositionMs } = session.getState();
      if (!stationQueue || musicQueue.items.length === 0) return;
      session.loadItem({ stationQueue: null, pauseReason: null }, keptPositionMs);
    },
    updateStation(station) {
      const previousQueue = session.getState().stationQueue;
      if (!previousQueue) return;
      const stationQueue = replaceItems(previousQueue, (item) =>
        isStationItem(item, station.id) ? { id: item.id, kind: 'station', station } : item,
      );
      if (getCurrentStreamUrl(stationQueue) === getCurrentStreamUrl(previousQueue)) {
        session.updateState({ stationQueue });
      } else {
        session.loadItem({ stationQueue });
      }
    },
    removeStation(stationId) {
      const items = session.getState().stationQueue?.items ?? [];
      const itemIds = items.filter((item) => isStationItem(item, stationId)).map(({ id }) => id);
      applyActiveQueueEdit(session, (queue) => removeItems(queue, new Set(itemIds)));
    },
  };
}
