import { createLruCache } from '../../lib/createLruCache';
import type { Artwork, MediaLibrary } from '../../platform/MediaLibrary';
import type { ArtworkSize, LibraryService } from './LibraryService';
import type { Track } from './Track';

export const MAX_CACHED_ARTWORK_COUNT = 400;
const MAX_CONCURRENT_READ_COUNT = 3;
const ARTWORK_SIZES_PX: Record<ArtworkSize, number> = { small: 192, large: 1024 };

interface Dependencies extends Pick<LibraryService, 'getTrack' | 'getSourceUri'> {
  mediaLibrary: MediaLibrary;
}

function getContentKey(track: Track): string {
  return `${track.id}:${track.sizeBytes}:${track.lastModifiedMs}`;
}

export function createArtworkLoader(
  dependencies: Dependencies,
): Pick<LibraryService, 'getCachedArtwork' | 'loadArtwork'> {
  const { mediaLibrary, getTrack, getSourceUri } = dependencies;
  const cache = createLruCache<string, Artwork | null>(MAX_CACHED_ARTWORK_COUNT);
  const requests = new Map<string, Promise<Artwork | null>>();
  const waitingReads: (() => void)[] = [];
  let activeReadCount = 0;

  function getCachedArtwork(trackId: string, size: ArtworkSize): Artwork | null | undefined {
    const track = getTrack(trackId);
    if (track.isMissing) return null;
    return cache.getValue(`${size}:${getContentKey(track)}`);
  }

  async function readArtwork(
    track: Track,
    size: ArtworkSize,
    key: string,
  ): Promise<Artwork | null> {
    if (activeReadCount < MAX_CONCURRENT_READ_COUNT) activeReadCount += 1;
    else await new Promise<void>((resolve) => waitingReads.push(resolve));
    try {
      const sourceUri = await getSourceUri(track.id);
      if (!sourceUri) return null;
      const artwork = await mediaLibrary.readArtwork({
        sourceUri,
        cacheKey: getContentKey(track),
        sizePx: ARTWORK_SIZES_PX[size],
      });
      cache.setValue(key, artwork);
      return artwork;
    } catch {
      // A failure is not cached, so the next request reads again.
      return null;
    } finally {
      requests.delete(key);
      // The newest request runs next: after a fast scroll, it belongs to a visible row.
      const startNextRead = waitingReads.pop();
      if (startNextRead) startNextRead();
      else activeReadCount -= 1;
    }
  }

  return {
    getCachedArtwork,
    async loadArtwork(trackId, size) {
      const cachedArtwork = getCachedArtwork(trackId, size);
      if (cachedArtwork !== undefined) return cachedArtwork;
      const track = getTrack(trackId);
      const key = `${size}:${getContentKey(track)}`;
      const request = requests.get(key) ?? readArtwork(track, size, key);
      requests.set(key, request);
      return request;
    },
  };
}
