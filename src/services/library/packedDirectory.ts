import type { AudioTags } from '../../lib/AudioTags';
import { removeExtension } from './fileNames';
import type { PackedDirectory } from './libraryRecord';
import { sortTracks } from './sortTracks';

export interface AudioFile extends AudioTags {
  fileName: string;
  sizeBytes: number;
  lastModifiedMs: number;
  /** True for a USB file that has been listed, but whose tags have not been read. */
  hasUnreadTags?: boolean;
}

export type UnpackedFile = AudioFile & { title: string; durationMs: number };

const MAX_TAG_LENGTH = 500;
export const MIN_INDEXED_TRACK_COUNT = 50;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f]+/g;

/** Removes the separators of the packed form, along with the padding that tag editors leave. */
function cleanTag(tag: string | undefined): string | undefined {
  return tag?.slice(0, MAX_TAG_LENGTH).replace(CONTROL_CHARACTER_PATTERN, ' ').trim() || undefined;
}

function cleanNumber(value: number | undefined): number | undefined {
  return value !== undefined && value >= 1 && value < Infinity ? Math.round(value) : undefined;
}

/** Replaces blank and invalid tags with undefined. */
export function cleanTags(tags: AudioTags): AudioTags {
  return {
    title: cleanTag(tags.title),
    artist: cleanTag(tags.artist),
    album: cleanTag(tags.album),
    durationMs: cleanNumber(tags.durationMs),
    discNo: cleanNumber(tags.discNo),
    trackNo: cleanNumber(tags.trackNo),
  };
}

/** The packed form keeps whole seconds, as the media index does. */
export function getModifiedSeconds(file: Pick<AudioFile, 'lastModifiedMs'>): number {
  return Math.floor(file.lastModifiedMs / 1000);
}

/** `files` must be non-empty, with clean tags. The result is independent of their order. */
export function packDirectory(path: string, files: readonly AudioFile[]): PackedDirectory {
  const sortedFiles = sortTracks(files);
  const nameIndexes = new Map<string, number>();

  function getNameIndex(name: string | undefined): number | undefined {
    if (name === undefined) return undefined;
    if (!nameIndexes.has(name)) nameIndexes.set(name, nameIndexes.size);
    return nameIndexes.get(name);
  }

  // `join` writes undefined as an empty field.
  const rows = sortedFiles.map((file) =>
    [
      file.title === removeExtension(file.fileName) ? undefined : file.title,
      getNameIndex(file.artist),
      getNameIndex(file.album),
      file.hasUnreadTags ? undefined : (file.durationMs ?? 0),
      file.discNo,
      file.trackNo,
      file.sizeBytes,
      getModifiedSeconds(file),
    ].join('\t'),
  );
  return {
    path,
    trackCount: files.length,
    durationMs: files.reduce((totalMs, file) => totalMs + (file.durationMs ?? 0), 0),
    fileNames: sortedFiles.map((file) => file.fileName).join('/'),
    names: [...nameIndexes.keys()].join('\t'),
    rows: rows.join('\n'),
  };
}

export function getFileNames(directory: PackedDirectory): string[] {
  return directory.fileNames.split('/');
}

/** A damaged `row` gives a file without tags. */
function unpackFile(fileName: string, row: string, names: readonly string[]): UnpackedFile {
  const fields = row.split('\t');
  return {
    fileName,
    title: fields[0] || removeExtension(fileName),
    artist: fields[1] ? names[Number(fields[1])] : undefined,
    album: fields[2] ? names[Number(fields[2])] : undefined,
    hasUnreadTags: !fields[3],
    durationMs: Number(fields[3]) || 0,
    discNo: Number(fields[4]) || undefined,
    trackNo: Number(fields[5]) || undefined,
    sizeBytes: Number(fields[6]) || 0,
    lastModifiedMs: (Number(fields[7]) || 0) * 1000,
  };
}

/** Returns the files in track order. */
export function unpackDirectory(directory: PackedDirectory): UnpackedFile[] {
  const names = directory.names.split('\t');
  const rows = directory.rows.split('\n');
  return getFileNames(directory).map((fileName, index) =>
    unpackFile(fileName, rows[index] ?? '', names),
  );
}

interface DirectoryIndex {
  rowsByFileName: Map<string, string>;
  names: string[];
}

const directoryIndexes = new WeakMap<PackedDirectory, DirectoryIndex>();

function getDirectoryIndex(directory: PackedDirectory): DirectoryIndex {
  let index = directoryIndexes.get(directory);
  if (!index) {
    const rows = directory.rows.split('\n');
    const fileNames = getFileNames(directory);
    index = {
      rowsByFileName: new Map(fileNames.map((name, rowIndex) => [name, rows[rowIndex] ?? ''])),
      names: directory.names.split('\t'),
    };
    directoryIndexes.set(directory, index);
  }
  return index;
}

/** Unpacks one file. A small directory is split again on each call, which retains no memory. */
export function findFile(directory: PackedDirectory, fileName: string): UnpackedFile | undefined {
  if (directory.trackCount >= MIN_INDEXED_TRACK_COUNT) {
    const { rowsByFileName, names } = getDirectoryIndex(directory);
    const row = rowsByFileName.get(fileName);
    return row === undefined ? undefined : unpackFile(fileName, row, names);
  }
  const rowIndex = getFileNames(directory).indexOf(fileName);
  if (rowIndex < 0) return undefined;
  const row = directory.rows.split('\n')[rowIndex] ?? '';
  return unpackFile(fileName, row, directory.names.split('\t'));
}

/** Returns `previous` when it equals `directory`, so that unchanged tracks keep their identity. */
export function reuseDirectory(
  directory: PackedDirectory,
  previous: PackedDirectory | undefined,
): PackedDirectory {
  const isUnchanged =
    previous?.fileNames === directory.fileNames &&
    previous.names === directory.names &&
    previous.rows === directory.rows &&
    previous.trackCount === directory.trackCount &&
    previous.durationMs === directory.durationMs;
  return isUnchanged ? previous : directory;
}

const directoryMaps = new WeakMap<readonly PackedDirectory[], Map<string, PackedDirectory>>();

/** Takes constant time after the first call with the same `directories`. */
export function findDirectory(
  directories: readonly PackedDirectory[],
  path: string,
): PackedDirectory | undefined {
  let directoriesByPath = directoryMaps.get(directories);
  if (!directoriesByPath) {
    directoriesByPath = new Map(directories.map((directory) => [directory.path, directory]));
    directoryMaps.set(directories, directoriesByPath);
  }
  return directoriesByPath.get(path);
}
