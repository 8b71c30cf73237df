import { getHeapStatistics, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { startPlaying, TRACK_DURATION_MS } from '../../src/services/playback/testing/startPlayback';

const TRACK_CHANGE_COUNT = 5000;
/** 200 bytes a track change. */
const MAX_HEAP_GROWTH_BYTES = 1_000_000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function getUsedHeapBytes() {
  collectGarbage();
  return getHeapStatistics().used_heap_size;
}

function countResources({ player, platform, mediaLibrary }) {
  return {
    listenerCount: player.getListenerCount(),
    nativeItemCount: player.getNativeItems().length,
    timerCount: platform.scheduler.getTimerCount(),
    cacheFileCount: mediaLibrary.usbStorage.getCachedUris().length,
    storedKeyCount: platform.keyValueStore.values.size,
  };
}

/** Alternates between a skip and a gapless transition. */
async function changeTracks(app, changeCount) {
  for (let index = 0; index < changeCount; index += 1) {
    if (index % 2 === 0) app.playback.skipToNext();
    else app.playback.seekTo(TRACK_DURATION_MS - 100);
    await app.advanceTime(100);
  }
}

test('5,000 track changes on a USB drive leave heap, listeners, timers and cache files flat', async () => {
  const app = await startPlaying(Array.from({ length: 50 }, (_, index) => `usb-${index}`));
  app.playback.cycleRepeatMode();
  // The first round also grows the heap by the engine's compiled code.
  await changeTracks(app, TRACK_CHANGE_COUNT);
  const [resourcesBefore, heapBytesBefore] = [countResources(app), getUsedHeapBytes()];

  await changeTracks(app, TRACK_CHANGE_COUNT + 2);

  expect(app.getAudibleSource()).toBe('usb-2');
  expect(countResources(app)).toEqual(resourcesBefore);
  expect(getUsedHeapBytes() - heapBytesBefore).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});
