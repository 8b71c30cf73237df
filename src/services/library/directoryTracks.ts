import { removeExtension } from './fileNames';
import { getBaseName, getParentPath, joinPath, parseLibraryId } from './libraryIds';
import type { PackedDirectory, StoredVolume } from './libraryRecord';
import {
  type AudioFile,
  findDirectory,
  findFile,
  getFileNames,
  unpackDirectory,
  type UnpackedFile,
} from './packedDirectory';
import type { Track } from './Track';

type TrackLocation = Pick<Track, 'volumeId' | 'directoryPath' | 'isMissing'>;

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

/** Returns the tracks of an available directory in track order. */
export function getDirectoryTracks(volumeId: string, directory: PackedDirectory): Track[] {
  const idPrefix = `${joinPath(volumeId, directory.path)}/`;
  const location = { volumeId, directoryPath: directory.path, isMissing: false };
  return unpackDirectory(directory).map((file) =>
    createTrack(idPrefix + file.fileName, location, file),
  );
}

/** Returns the ids in track order without unpacking `directory`. */
export function getPackedTrackIds(volumeId: string, directory: PackedDirectory): string[] {
  const idPrefix = `${joinPath(volumeId, directory.path)}/`;
  return getFileNames(directory).map((fileName) => idPrefix + fileName);
}

export function findFileByPath(
  directories: readonly PackedDirectory[],
  relativePath: string,
): UnpackedFile | undefined {
  const directory = findDirectory(directories, getParentPath(relativePath));
  return directory && findFile(directory, getBaseName(relativePath));
}

/** Serves every id; without a stored file, the result is a missing track titled by its file name. */
export function readTrack(
  trackId: string,
  storedVolumes: readonly StoredVolume[],
  availableVolumes: readonly StoredVolume[],
): Track {
  const { volumeId, relativePath } = parseLibraryId(trackId);
  const volume = storedVolumes.find(({ id }) => id === volumeId);
  const presentFile = volume && findFileByPath(volume.directories, relativePath);
  const file = presentFile ?? (volume && findFileByPath(volume.missingDirectories, relativePath));
  const isMissing = !presentFile || !availableVolumes.includes(volume);
  return createTrack(
    trackId,
    { volumeId, directoryPath: getParentPath(relativePath), isMissing },
    file ?? { fileName: getBaseName(trackId), sizeBytes: 0, lastModifiedMs: 0 },
  );
}
