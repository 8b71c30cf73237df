import type { Scheduler } from '../../../platform/Scheduler';
import type { UsbStorage } from '../../../platform/UsbStorage';
import { createWorkSlicer } from '../createWorkSlicer';
import { joinPath } from '../libraryIds';
import type { PackedDirectory, StoredVolume } from '../libraryRecord';
import { type AudioFile, cleanTags, packDirectory, unpackDirectory } from '../packedDirectory';

export const TAG_PUBLISH_INTERVAL_MS = 2000;

interface TagContext {
  usbStorage: UsbStorage;
  scheduler: Scheduler;
  isInterrupted(): boolean;
  /** Receives the directories and the number of files read so far. */
  publishProgress(directories: PackedDirectory[], fileCount: number): void;
}

/** Returns the volume's directories with the tags that were read. A failed read stays unread. */
export async function readUsbTags(
  volume: StoredVolume,
  context: TagContext,
): Promise<PackedDirectory[]> {
  const { usbStorage, scheduler } = context;
  const slicer = createWorkSlicer(scheduler);
  const directories = [...volume.directories];
  let publishTimeMs = scheduler.getTimeMs() + TAG_PUBLISH_INTERVAL_MS;
  let readCount = 0;

  async function readFile(directoryPath: string, file: AudioFile): Promise<AudioFile | undefined> {
    try {
      const uri = await usbStorage.getFileUri(volume.id, joinPath(directoryPath, file.fileName));
      const tags = await usbStorage.readTags(uri, file.fileName, file.sizeBytes);
      return { ...file, ...cleanTags(tags), hasUnreadTags: false };
    } catch {
      return undefined;
    }
  }

  for (const [directoryIndex, directory] of volume.directories.entries()) {
    const files: AudioFile[] = unpackDirectory(directory);
    const previousReadCount = readCount;
    for (const [fileIndex, file] of files.entries()) {
      if (!file.hasUnreadTags || context.isInterrupted()) continue;
      const taggedFile = await readFile(directory.path, file);
      if (!taggedFile) continue;
      files[fileIndex] = taggedFile;
      readCount += 1;
      if (scheduler.getTimeMs() < publishTimeMs) continue;
      publishTimeMs = scheduler.getTimeMs() + TAG_PUBLISH_INTERVAL_MS;
      directories[directoryIndex] = packDirectory(directory.path, files);
      context.publishProgress([...directories], readCount);
    }
    if (readCount > previousReadCount) {
      directories[directoryIndex] = packDirectory(directory.path, files);
    }
    if (context.isInterrupted()) break;
    await slicer.countWork(files.length);
  }
  return directories;
}
