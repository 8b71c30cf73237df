import { compareNames } from '../compareNames';
import type { WorkSlicer } from '../createWorkSlicer';
import { getBaseName, getParentPath, joinPath } from '../libraryIds';
import type { PackedDirectory } from '../libraryRecord';
import { type AudioFile, findDirectory, packDirectory, reuseDirectory } from '../packedDirectory';

function groupNamesByParentPath(directoryPaths: Iterable<string>): Map<string, Set<string>> {
  const namesByParentPath = new Map<string, Set<string>>();
  for (let path of directoryPaths) {
    while (path) {
      const parentPath = getParentPath(path);
      const siblingNames = namesByParentPath.get(parentPath);
      namesByParentPath.set(parentPath, (siblingNames ?? new Set<string>()).add(getBaseName(path)));
      // A parent that already had children has been added along with its ancestors.
      path = siblingNames ? '' : parentPath;
    }
  }
  return namesByParentPath;
}

/** Packs the directories in tree order, so that a restore has nothing to sort. */
export async function packListing(
  filesByDirectoryPath: ReadonlyMap<string, AudioFile[]>,
  previousDirectories: readonly PackedDirectory[],
  slicer: WorkSlicer,
): Promise<PackedDirectory[]> {
  const namesByParentPath = groupNamesByParentPath(filesByDirectoryPath.keys());
  const directories: PackedDirectory[] = [];

  async function packSubtree(path: string): Promise<void> {
    const files = filesByDirectoryPath.get(path);
    if (files) {
      const previous = findDirectory(previousDirectories, path);
      directories.push(reuseDirectory(packDirectory(path, files), previous));
    }
    const childNames = [...(namesByParentPath.get(path) ?? [])].sort(compareNames);
    await slicer.countWork((files?.length ?? 0) + childNames.length);
    for (const name of childNames) await packSubtree(joinPath(path, name));
  }

  await packSubtree('');
  return directories;
}
