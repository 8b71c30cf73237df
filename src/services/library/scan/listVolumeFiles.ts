import type { MediaLibrary, MountedVolume } from '../../../platform/MediaLibrary';
import type { UsbDirectoryEntry } from '../../../platform/UsbStorage';
import type { WorkSlicer } from '../createWorkSlicer';
import { isAudioFileName } from '../fileNames';
import { getBaseName, getParentPath, joinPath } from '../libraryIds';
import type { PackedDirectory } from '../libraryRecord';
import {
  type AudioFile,
  cleanTags,
  findDirectory,
  getFileNames,
  getModifiedSeconds,
  unpackDirectory,
} from '../packedDirectory';

const INDEX_PAGE_SIZE = 2000;
/** Dot files include the `._name.mp3` companions that macOS writes, but not `...Title`. */
const IGNORED_USB_NAME_PATTERN =
  /^(\.(?!\.)|\$RECYCLE\.BIN$|System Volume Information$|LOST\.DIR$)/i;

export interface VolumeListing {
  /** Holds no empty directory. */
  filesByDirectoryPath: Map<string, AudioFile[]>;
  /** True when a subdirectory was unreadable. It is listed with its previous files. */
  isIncomplete: boolean;
}

interface ListingContext {
  mediaLibrary: MediaLibrary;
  slicer: WorkSlicer;
  volume: MountedVolume;
  previousDirectories: readonly PackedDirectory[];
  /** Throws to abort the listing. */
  reportFiles(fileCount: number): void;
}

export function listVolumeFiles(context: ListingContext): Promise<VolumeListing> {
  return context.volume.kind === 'usb' ? listUsbFiles(context) : listIndexedFiles(context);
}

async function listIndexedFiles(context: ListingContext): Promise<VolumeListing> {
  const filesByDirectoryPath = new Map<string, AudioFile[]>();
  // A file that is reindexed during the scan appears again on a later page.
  const seenPaths = new Set<string>();
  let afterRowId: number | null = 0;
  while (afterRowId !== null) {
    const page = await context.mediaLibrary.readIndexPage(
      context.volume.id,
      afterRowId,
      INDEX_PAGE_SIZE,
    );
    const previousCount = seenPaths.size;
    for (const file of page.files) {
      const { relativePath, sizeBytes, lastModifiedMs } = file;
      if (!isAudioFileName(relativePath) || seenPaths.has(relativePath)) continue;
      seenPaths.add(relativePath);
      const directoryPath = getParentPath(relativePath);
      const files = filesByDirectoryPath.get(directoryPath) ?? [];
      const fileName = getBaseName(relativePath);
      files.push(Object.assign(cleanTags(file), { fileName, sizeBytes, lastModifiedMs }));
      filesByDirectoryPath.set(directoryPath, files);
    }
    context.reportFiles(seenPaths.size - previousCount);
    await context.slicer.countWork(page.files.length);
    afterRowId = page.lastRowId;
  }
  await addUnindexedFiles(context, seenPaths, filesByDirectoryPath);
  return { filesByDirectoryPath, isIncomplete: false };
}

/** The index fills late after a mount or a reindex, so a known file stays while it is on disk. */
async function addUnindexedFiles(
  context: ListingContext,
  indexedPaths: ReadonlySet<string>,
  filesByDirectoryPath: Map<string, AudioFile[]>,
): Promise<void> {
  const { mediaLibrary, volume, slicer } = context;
  const unindexedPaths: string[] = [];
  const affectedDirectories = new Set<PackedDirectory>();
  for (const directory of context.previousDirectories) {
    for (const fileName of getFileNames(directory)) {
      const path = joinPath(directory.path, fileName);
      if (indexedPaths.has(path)) continue;
      unindexedPaths.push(path);
      affectedDirectories.add(directory);
    }
    await slicer.countWork(directory.trackCount);
  }
  if (unindexedPaths.length === 0) return;

  const existingPaths = new Set(await mediaLibrary.filterExistingPaths(volume.id, unindexedPaths));
  for (const directory of affectedDirectories) {
    const files = unpackDirectory(directory).filter(({ fileName }) =>
      existingPaths.has(joinPath(directory.path, fileName)),
    );
    const indexedFiles = filesByDirectoryPath.get(directory.path) ?? [];
    if (files.length > 0) filesByDirectoryPath.set(directory.path, indexedFiles.concat(files));
    await slicer.countWork(directory.trackCount);
  }
  context.reportFiles(existingPaths.size);
}

async function listUsbFiles(context: ListingContext): Promise<VolumeListing> {
  const { mediaLibrary, volume, previousDirectories } = context;
  const listing: VolumeListing = { filesByDirectoryPath: new Map(), isIncomplete: false };

  function addFiles(directoryPath: string, files: AudioFile[]): void {
    if (files.length > 0) listing.filesByDirectoryPath.set(directoryPath, files);
    context.reportFiles(files.length);
  }

  function keepPreviousFiles(unreadablePath: string): void {
    listing.isIncomplete = true;
    for (const directory of previousDirectories) {
      const isAffected = `${directory.path}/`.startsWith(`${unreadablePath}/`);
      if (isAffected) addFiles(directory.path, unpackDirectory(directory));
    }
  }

  async function addDirectory(path: string, allEntries: UsbDirectoryEntry[]): Promise<void> {
    if (allEntries.some(({ name }) => name === '.nomedia')) return;
    const entries = allEntries.filter(({ name }) => !IGNORED_USB_NAME_PATTERN.test(name));
    addFiles(path, createUsbFiles(entries, findDirectory(previousDirectories, path)));
    await context.slicer.countWork(allEntries.length);
    for (const { name } of entries.filter((entry) => entry.isDirectory)) {
      const childPath = joinPath(path, name);
      const childEntries = await mediaLibrary.usbStorage
        .listDirectory(volume.id, childPath)
        .catch(() => undefined);
      if (childEntries) await addDirectory(childPath, childEntries);
      else keepPreviousFiles(childPath);
    }
  }

  const rootPath = volume.grantedDirectoryPath ?? '';
  await addDirectory(rootPath, await mediaLibrary.usbStorage.listDirectory(volume.id, rootPath));
  return listing;
}

/** A changed file shows its previous tags until the new ones have been read. */
function createUsbFiles(
  entries: UsbDirectoryEntry[],
  previousDirectory: PackedDirectory | undefined,
): AudioFile[] {
  const previousFiles = previousDirectory ? unpackDirectory(previousDirectory) : [];
  const previousByName = new Map(previousFiles.map((file) => [file.fileName, file]));
  return entries
    .filter(({ name, isDirectory }) => !isDirectory && isAudioFileName(name))
    .map(({ name, sizeBytes, lastModifiedMs }) => {
      const previous = previousByName.get(name);
      const isUnchanged =
        previous?.sizeBytes === sizeBytes &&
        getModifiedSeconds(previous) === getModifiedSeconds({ lastModifiedMs });
      if (isUnchanged) return previous;
      const changes = { sizeBytes, lastModifiedMs, durationMs: 0, hasUnreadTags: true };
      return { ...previous, fileName: name, ...changes };
    });
}
