import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../lib/createEmitter';
import type { Artwork, PermissionStatus, VolumeKind } from '../../platform/MediaLibrary';
import type { TrackSortOrder } from '../settings/Settings';
import type { DirectorySummary, LibraryCatalog } from './LibraryCatalog';
import type { Track } from './Track';

export const MAX_TRACK_COUNT = 200_000;

export interface Volume {
  /** Also the directory id of the volume's root. */
  id: string;
  kind: VolumeKind;
  /** The system's description. Show `getVolumeName` instead. */
  label: string;
  isMounted: boolean;
  /** True for a mounted USB volume that the user has not picked, or whose grant was revoked. */
  needsGrant: boolean;
  /** True when the volume is mounted and the app may read it. */
  isAvailable: boolean;
  /** Visible tracks; 0 while the volume is not available. */
  trackCount: number;
}

export type ScanError = 'readFailed' | 'trackLimitExceeded';

export interface ScanState {
  /** `readingTags` follows `listing` on a USB volume, whose tracks already show by then. */
  phase: 'idle' | 'listing' | 'readingTags';
  /** The tracks found so far, or the tracks whose tags have been read. */
  trackCount: number;
  /** The outcome of the latest scan. The volumes that it failed on keep their tracks. */
  error: ScanError | null;
}

export interface LibraryState {
  isRestored: boolean;
  permission: PermissionStatus;
  /** Internal, SD, then USB. Includes unplugged volumes that hold tracks. */
  volumes: Volume[];
  scan: ScanState;
  /** False until a scan has been stored or has ended, so an empty catalog means "loading". */
  hasScanned: boolean;
  /** Replaced only when content, availability, hidden directories or a sort order changed. */
  catalog: LibraryCatalog;
}

export type ArtworkSize = 'small' | 'large';

export interface LibrarySearchResult {
  /** Title matches first. */
  tracks: Track[];
  directories: DirectorySummary[];
}

/** Maps the previous id of each moved track to its new id. */
export type TrackMoves = ReadonlyMap<string, string>;

/** Returns null while the ids are unknown, such as after a failed read. Nothing is pruned then. */
export type TrackReferenceSource = () => Iterable<string> | null;

export interface LibraryService {
  store: StoreApi<LibraryState>;
  /** Reads the stored tracks, the permission and the mounted volumes. Does not scan. */
  restoreState(): Promise<void>;
  waitUntilRestored(): Promise<void>;
  /** Call once every service has restored, since a scan moves and prunes referenced tracks. */
  enableScanning(): void;
  /** Shows the permission dialog, or the system settings when the permission is blocked. */
  requestPermission(): Promise<void>;
  /** Opens the system's directory picker for a USB volume, then scans it. */
  requestUsbGrant(volumeId: string): Promise<void>;
  /** Resolves when the scan has ended. Never rejects: see `ScanState.error`. */
  rescanLibrary(): Promise<void>;
  /** Removes an unplugged volume from `volumes`. Referenced tracks keep their titles. */
  forgetVolume(volumeId: string): void;
  setDirectoryHidden(directoryId: string, isHidden: boolean): void;
  setTrackSortOrder(directoryId: string, sortOrder: TrackSortOrder): void;

  /** `getTrack` of the current catalog. */
  getTrack(trackId: string): Track;
  /** Builds the index in slices on first use. An empty query only builds the index. */
  searchLibrary(query: string, maxCount: number): Promise<LibrarySearchResult>;
  /** Frees the index; call it when the search screen closes. */
  releaseSearchIndex(): void;

  /** Returns undefined until `loadArtwork` has resolved, and null for a track without artwork. */
  getCachedArtwork(trackId: string, size: ArtworkSize): Artwork | null | undefined;
  /** Never rejects. */
  loadArtwork(trackId: string, size: ArtworkSize): Promise<Artwork | null>;

  /**
   * Resolves to the URI for the player, which for a USB track is a cache copy. Only the copies of
   * `trackId` and `retainedTrackId` (the other track in the player) are kept. Resolves to null when
   * the file is unreadable or a later call has superseded the copy. Never rejects.
   */
  getPlayableUri(trackId: string, retainedTrackId?: string): Promise<string | null>;
  /** Deletes the cache copies; call it once the player holds no track. */
  releasePlayableUris(): Promise<void>;
  /** Resolves to the URI of the file itself, or null when the track is missing. */
  getSourceUri(trackId: string): Promise<string | null>;
  /**
   * Makes a file that another app shared known to `getTrack` until the process ends (see
   * `isExternalTrackId`). Shows a notice and resolves to null when the file is unreadable.
   */
  openExternalFile(uri: string): Promise<Track | null>;

  /** Called when a volume stops being available, after its tracks have become missing. */
  addVolumeUnmountListener(listener: (volumeId: string) => void): Unsubscribe;
  /** Save the new ids synchronously in `listener`, so that they share the library's write. */
  addTrackMoveListener(listener: (moves: TrackMoves) => void): Unsubscribe;
  /** Referenced tracks keep their tags while missing, and are followed when they move. */
  addTrackReferenceSource(source: TrackReferenceSource): Unsubscribe;
}
