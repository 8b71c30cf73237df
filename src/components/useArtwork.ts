import { useEffect, useState } from 'react';

import type { Artwork } from '../platform/MediaLibrary';
import type { ArtworkSize } from '../services/library/LibraryService';
import type { Track } from '../services/library/Track';
import { useServices } from './ServicesContext';

/** Returns undefined while the artwork loads, and null when there is no track or no artwork. */
export function useArtwork(
  track: Track | undefined,
  size: ArtworkSize,
): Artwork | null | undefined {
  const { library } = useServices();
  const [loaded, setLoaded] = useState<{ track: Track; artwork: Artwork | null }>();
  const cachedArtwork = track ? library.getCachedArtwork(track.id, size) : null;
  const artwork = loaded && loaded.track === track ? loaded.artwork : cachedArtwork;
  const needsLoad = artwork === undefined;

  useEffect(() => {
    if (!track || !needsLoad) return undefined;
    let isCurrent = true;
    void library
      .loadArtwork(track.id, size)
      .then((result) => isCurrent && setLoaded({ track, artwork: result }));
    return () => {
      isCurrent = false;
    };
  }, [library, track, size, needsLoad]);

  return artwork;
}
