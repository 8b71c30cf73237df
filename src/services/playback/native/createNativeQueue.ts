import { shallow } from 'zustand/vanilla/shallow';

import type { AudioMetadata, AudioPlayerStatus, NativeItem } from '../../../platform/AudioPlayer';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { QueueItem } from '../queue/Queue';
import { describeItem } from '../session/describeItem';
import type { AudioSource } from './createSourceLoader';

export interface NativeEntry {
  nativeItemId: string;
  item: QueueItem;
  metadata: AudioMetadata;
}

/** Records what the native player was told, so that a call that changes nothing is not sent. */
export interface NativeQueue {
  /** The current entry, then at most one that follows it without a gap. */
  getEntries(): readonly NativeEntry[];
  /** Resolves to null without a native call while the player is empty. */
  readStatus(): Promise<(AudioPlayerStatus & { wasPausedBySystem: boolean }) | null>;
  loadItem(item: QueueItem, source: AudioSource): Promise<void>;
  appendItem(item: QueueItem, source: AudioSource): Promise<void>;
  removeEntry(index: number): Promise<void>;
  /** Shows `item` in the notification, whichever entry is active. */
  showMetadata(item: QueueItem): Promise<void>;
  /** Has no effect while the player is empty. */
  setPlayWhenReady(playWhenReady: boolean): Promise<void>;
  setWakeLock(isHeld: boolean): Promise<void>;
  stop(): Promise<void>;
  clear(): Promise<void>;
}

export function createNativeQueue(context: PlaybackContext): NativeQueue {
  const { audioPlayer, library } = context;
  let entries: NativeEntry[] = [];
  let insertionCount = 0;
  let playWhenReady = false;
  let isStopped = true;
  let isWakeLockHeld = false;

  function getMetadata(item: QueueItem): AudioMetadata {
    const { title, artist, album } = describeItem(context, item);
    const artwork = item.kind === 'track' ? library.getCachedArtwork(item.trackId, 'large') : null;
    return { title, artist, album, artworkUri: artwork?.uri };
  }

  function createEntry(item: QueueItem, source: AudioSource): [NativeEntry, NativeItem] {
    insertionCount += 1;
    const nativeItemId = String(insertionCount);
    const metadata = getMetadata(item);
    return [
      { nativeItemId, item, metadata },
      { nativeItemId, ...source, ...metadata, isLiveStream: item.kind === 'station' },
    ];
  }

  async function stop(): Promise<void> {
    if (isStopped) return;
    await audioPlayer.stop();
    isStopped = true;
    playWhenReady = false;
  }

  return {
    stop,
    getEntries: () => entries,
    async readStatus() {
      if (entries.length === 0) return null;
      const status = await audioPlayer.getStatus();
      const wasPausedBySystem = playWhenReady && !status.playWhenReady;
      playWhenReady = status.playWhenReady;
      return { ...status, wasPausedBySystem };
    },
    async loadItem(item, source) {
      const [entry, nativeItem] = createEntry(item, source);
      await audioPlayer.setItems([nativeItem]);
      entries = [entry];
      isStopped = false;
    },
    async appendItem(item, source) {
      const [entry, nativeItem] = createEntry(item, source);
      await audioPlayer.appendItem(nativeItem);
      entries.push(entry);
    },
    async removeEntry(index) {
      await audioPlayer.removeItem(index);
      entries.splice(index, 1);
    },
    async showMetadata(item) {
      const [entry] = entries;
      const metadata = getMetadata(item);
      if (!entry || shallow(entry.metadata, metadata)) return;
      await audioPlayer.updateMetadata(metadata);
      entry.metadata = metadata;
    },
    async setPlayWhenReady(value) {
      if (value === playWhenReady || entries.length === 0) return;
      await (value ? audioPlayer.play() : audioPlayer.pause());
      playWhenReady = value;
      if (value) isStopped = false;
    },
    async setWakeLock(isHeld) {
      if (isHeld === isWakeLockHeld) return;
      await (isHeld ? audioPlayer.acquireWakeLock() : audioPlayer.releaseWakeLock());
      isWakeLockHeld = isHeld;
    },
    async clear() {
      await stop();
      if (entries.length === 0) return;
      await audioPlayer.setItems([]);
      entries = [];
      void library.releasePlayableUris();
    },
  };
}
