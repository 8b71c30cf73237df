import type { TrackSortOrder } from '../settings/Settings';
import type { Track } from './Track';

export interface DirectorySummary {
  /** `volumeId/directoryPath`, or `volumeId` for a volume's root. */
  id: string;
  volumeId: string;
  /** Empty for a volume's root, which shows the volume's name (see `getVolumeName`). */
  name: string;
  /** Direct subdirectories. */
  directoryCount: number;
  /** Includes the tracks of all subdirectories. */
  trackCount: number;
  artworkTrackId: string;
}

export interface DirectoryListing extends DirectorySummary {
  /** From the volume's root to the parent; empty for a volume's root. */
  breadcrumbs: DirectorySummary[];
  directories: DirectorySummary[];
  /** The directory's own tracks in the shown order. */
  tracks: Track[];
  sortOrder: TrackSortOrder;
  /** Includes the tracks of all subdirectories, as `trackCount` does. */
  totalDurationMs: number;
  /** True when every entry of `tracks` has a track number and all share one album. */
  isSingleAlbum: boolean;
}

/**
 * An immutable view of the library. The directory queries cover the available volumes and omit
 * hidden directories. Play order is the shown order: subdirectories first, then a directory's tracks.
 */
export interface LibraryCatalog {
  /**
   * Serves every id; an unknown one gives a missing track titled by its file name.
   * A recently requested track keeps its identity until one of its fields changes.
   */
  getTrack(trackId: string): Track;
  /** Returns null for a missing track. Builds and caches no `Track`, so it suits long lists. */
  getPlayableDurationMs(trackId: string): number | null;
  /** Returns undefined for a directory that is unavailable, hidden or without tracks. */
  getDirectoryListing(directoryId: string): DirectoryListing | undefined;
  /** The "Music folders" of the root screen. */
  getTopDirectories(): DirectorySummary[];
  /** In play order, including subdirectories. */
  getDirectoryTrackIds(directoryId: string): string[];
  /** Everything that "Shuffle all" plays, in play order. */
  getVisibleTrackIds(): string[];
  /** The number of visible tracks on all volumes. */
  getTrackCount(): number;
  /** Also includes hidden directories and unavailable volumes. Builds no `Track` objects. */
  getKnownTrackIds(): string[];
}
