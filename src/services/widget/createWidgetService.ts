import type { HomeWidget } from '../../platform/HomeWidget';
import type { LibraryService } from '../library/LibraryService';
import type { PlaybackService } from '../playback/PlaybackService';
import type { SettingsService } from '../settings/createSettingsService';
import { createWidgetSnapshot } from './createWidgetSnapshot';

export interface WidgetService {
  /** Call once playback has been restored, so that an empty queue never replaces the saved track. */
  startUpdates(): void;
}

interface Dependencies {
  homeWidget: HomeWidget;
  settings: Pick<SettingsService, 'store'>;
  library: Pick<LibraryService, 'getCachedArtwork' | 'loadArtwork'>;
  playback: Pick<PlaybackService, 'store' | 'toggleShuffle'>;
}

export function createWidgetService(dependencies: Dependencies): WidgetService {
  const { homeWidget, settings, library, playback } = dependencies;
  let artwork: { trackId: string | null; uri: string } = { trackId: null, uri: '' };
  let writtenSnapshotJson: string | null = null;
  let isUpdateQueued = false;
  let lastUpdate = Promise.resolve();

  function loadCurrentArtwork(): void {
    const { nowPlaying } = playback.store.getState();
    const trackId =
      nowPlaying?.kind === 'track' && !nowPlaying.isMissing ? nowPlaying.track.id : null;
    if (trackId === artwork.trackId) return;
    const cachedArtwork = trackId === null ? null : library.getCachedArtwork(trackId, 'large');
    artwork = { trackId, uri: cachedArtwork?.uri ?? '' };
    if (trackId === null || cachedArtwork !== undefined) return;
    void library.loadArtwork(trackId, 'large').then((result) => {
      if (!result || artwork.trackId !== trackId) return;
      artwork = { trackId, uri: result.uri };
      requestUpdate();
    });
  }

  async function writeCurrentSnapshot(): Promise<void> {
    isUpdateQueued = false;
    loadCurrentArtwork();
    const { settings: colorSettings, translator } = settings.store.getState();
    const snapshot = createWidgetSnapshot({
      playbackState: playback.store.getState(),
      artworkUri: artwork.uri,
      colorSettings,
      translate: translator.translate,
    });
    const snapshotJson = JSON.stringify(snapshot);
    if (snapshotJson === writtenSnapshotJson) return;
    try {
      await homeWidget.writeSnapshot(snapshot);
      writtenSnapshotJson = snapshotJson;
    } catch {
      // The next change of either store writes again.
      writtenSnapshotJson = null;
    }
  }

  /** Keeps one write in flight, and merges the changes that arrive meanwhile into the next. */
  function requestUpdate(): void {
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    lastUpdate = lastUpdate.then(writeCurrentSnapshot);
  }

  homeWidget.addShuffleListener(() => playback.toggleShuffle());

  return {
    startUpdates() {
      playback.store.subscribe(requestUpdate);
      settings.store.subscribe(requestUpdate);
      requestUpdate();
    },
  };
}
