import { removeExtension } from './fileNames';
import { getBaseName, getParentPath, joinPath, parseLibraryId } from './libraryIds';
import type { PackedDirectory, StoredVolume } from './libraryRecord';
import { type AudioFile, findDirectory, getFileNames, unpackDirectory } from './packedDirectory';
import type { Track } from './Track';

type TrackLocation = Pick<Track, 'volumeId' | 'directoryPath' | 'isMissing'>;

// Keyed by the packed directory, so that a track keeps its identity from one catalog to the next.
const availableTracks = new WeakMap<PackedDirectory, Map<string, Track>>();
const missingTracks = new WeakMap<PackedDirectory, Map<string, Track>>();

export function createTrack(id: string, location: TrackLocation, file: AudioFile): Track {
  return {
    id,
    volumeId: location.volumeId,
    directoryPath: location.directoryPath,
    fileName: file.fileName,
    title: file.title ?? removeExtension(file.fileName),
    artist: file.artist,
    album: file.album,
    durationMs: file.durationMs ?? 0,
    discNo: file.discNo,
    trackNo: file.trackNo,
    sizeBytes: file.sizeBytes,
    lastModifiedMs: file.lastModifiedMs,
    isMissing: location.isMissing,
  };
}

/** A missing track of which only the id is known. */
export function createUnknownTrack(trackId: string): Track {
  const { volumeId, relativePath } = parseLibraryId(trackId);
  return createTrack(
    trackId,
    { volumeId, directoryPath: getParentPath(relativePath), isMissing: true },
    { fileName: getBaseName(trackId), sizeBytes: 0, lastModifiedMs: 0 },
  );
}

/** Returns the tracks by file name, in track order. Unpacks `directory` on first use. */
export function getDirectoryTracks(
  volumeId: string,
  directory: PackedDirectory,
  isMissing: boolean,
): ReadonlyMap<string, Track> {
  const cache = isMissing ? missingTracks : availableTracks;
  const cachedTracks = cache.get(directory);
  if (cachedTracks) return cachedTracks;

  const idPrefix = `${joinPath(volumeId, directory.path)}/`;
  const location = { volumeId, directoryPath: directory.path, isMissing };
  const tracks = new Map<string, Track>();
  for (const file of unpackDirectory(directory)) {
    tracks.set(file.fileName, createTrack(idPrefix + file.fileName, location, file));
  }
  cache.set(directory, tracks);
  return tracks;
}

/** Returns the ids in track order without unpacking `directory`. */
export function getPackedTrackIds(volumeId: string, directory: PackedDirectory): string[] {
  const idPrefix = `${joinPath(volumeId, directory.path)}/`;
  return getFileNames(directory).map((fileName) => idPrefix + fileName);
}

export function findStoredTrack(
  volume: StoredVolume,
  relativePath: string,
  isVolumeAvailable: boolean,
): Track | undefined {
  const directoryPath = getParentPath(relativePath);
  const fileName = getBaseName(relativePath);
  const directory = findDirectory(volume.directories, directoryPath);
  const track =
    directory && getDirectoryTracks(volume.id, directory, !isVolumeAvailable).get(fileName);
  if (track) return track;
  const missingDirectory = findDirectory(volume.missingDirectories, directoryPath);
  return missingDirectory && getDirectoryTracks(volume.id, missingDirectory, true).get(fileName);
}
