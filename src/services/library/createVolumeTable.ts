import { createEmitter, type Unsubscribe } from '../../lib/createEmitter';
import type { StorageService } from '../storage/StorageService';
import { libraryRecordSchema, type StoredVolume } from './libraryRecord';
import type { LibraryService, TrackMoves, TrackReferenceSource } from './LibraryService';

/** The stored volumes, with the references that other services hold into them. */
export interface VolumeTable extends Pick<
  LibraryService,
  'addTrackMoveListener' | 'addTrackReferenceSource'
> {
  /** Resolves to whether a stored library was found. */
  restoreVolumes(): Promise<boolean>;
  getVolumes(): readonly StoredVolume[];
  findVolume(volumeId: string): StoredVolume | undefined;
  /** Replaces volumes by id in memory. */
  replaceVolumes(volumes: readonly StoredVolume[], moves?: TrackMoves): void;
  /** Writes the volumes if any was replaced since the last call. */
  saveVolumes(): void;
  /** Returns null while any source of references is unknown. */
  collectReferencedIds(): ReadonlySet<string> | null;
}

function isEmpty(volume: StoredVolume): boolean {
  return volume.directories.length === 0 && volume.missingDirectories.length === 0;
}

export function createVolumeTable(storage: StorageService, onChange: () => void): VolumeTable {
  const moveEmitter = createEmitter<TrackMoves>();
  const referenceSources = new Set<TrackReferenceSource>();
  let volumes: StoredVolume[] = [];
  let hasUnsavedChanges = false;

  const record = storage.defineRecord({
    name: 'library',
    formatVersion: 1,
    schema: libraryRecordSchema,
    getData: () => ({ volumes }),
  });

  function findVolume(volumeId: string): StoredVolume | undefined {
    return volumes.find(({ id }) => id === volumeId);
  }

  function isChanged(volume: StoredVolume): boolean {
    const previous = findVolume(volume.id);
    return previous ? previous !== volume : !isEmpty(volume);
  }

  return {
    findVolume,
    getVolumes: () => volumes,
    addTrackMoveListener: moveEmitter.addListener,
    addTrackReferenceSource(source): Unsubscribe {
      referenceSources.add(source);
      return () => void referenceSources.delete(source);
    },
    async restoreVolumes() {
      const data = await record.readData();
      volumes = data?.volumes ?? [];
      return data !== undefined;
    },
    replaceVolumes(replacements, moves) {
      const changedVolumes = replacements.filter(isChanged);
      if (changedVolumes.length === 0) return;
      volumes = volumes
        .filter(({ id }) => !changedVolumes.some((volume) => volume.id === id))
        .concat(changedVolumes.filter((volume) => !isEmpty(volume)));
      hasUnsavedChanges = true;
      onChange();
      if (moves?.size) moveEmitter.emitEvent(moves);
    },
    saveVolumes() {
      if (hasUnsavedChanges) void record.saveData();
      hasUnsavedChanges = false;
    },
    collectReferencedIds() {
      const referencedIds = new Set<string>();
      for (const getTrackIds of referenceSources) {
        const trackIds = getTrackIds();
        if (!trackIds) return null;
        for (const trackId of trackIds) referencedIds.add(trackId);
      }
      return referencedIds;
    },
  };
}
