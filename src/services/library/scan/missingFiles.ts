import type { WorkSlicer } from '../createWorkSlicer';
import { joinPath } from '../libraryIds';
import type { PackedDirectory, StoredVolume } from '../libraryRecord';
import {
  findDirectory,
  getFileNames,
  packDirectory,
  reuseDirectory,
  unpackDirectory,
  type UnpackedFile,
} from '../packedDirectory';

export interface MissingFile {
  trackId: string;
  directoryPath: string;
  file: UnpackedFile;
}

/** Returns the files that `previous` holds, present or missing, and `directories` lacks. */
export async function findMissingFiles(
  previous: StoredVolume,
  directories: readonly PackedDirectory[],
  slicer: WorkSlicer,
): Promise<MissingFile[]> {
  const missingFiles: MissingFile[] = [];
  for (const directory of previous.missingDirectories.concat(previous.directories)) {
    const current = findDirectory(directories, directory.path);
    if (current?.fileNames === directory.fileNames) continue;
    const currentNames = new Set(current ? getFileNames(current) : []);
    for (const file of unpackDirectory(directory)) {
      if (currentNames.has(file.fileName)) continue;
      const trackId = `${joinPath(previous.id, directory.path)}/${file.fileName}`;
      missingFiles.push({ trackId, directoryPath: directory.path, file });
    }
    await slicer.countWork(directory.trackCount);
  }
  return missingFiles;
}

export async function packMissingFiles(
  missingFiles: readonly MissingFile[],
  previousDirectories: readonly PackedDirectory[],
  slicer: WorkSlicer,
): Promise<PackedDirectory[]> {
  const filesByPath = new Map<string, UnpackedFile[]>();
  for (const { directoryPath, file } of missingFiles) {
    const files = filesByPath.get(directoryPath) ?? [];
    files.push(file);
    filesByPath.set(directoryPath, files);
  }
  const directories: PackedDirectory[] = [];
  for (const [path, files] of filesByPath) {
    const previous = findDirectory(previousDirectories, path);
    directories.push(reuseDirectory(packDirectory(path, files), previous));
    await slicer.countWork(files.length);
  }
  return directories;
}
