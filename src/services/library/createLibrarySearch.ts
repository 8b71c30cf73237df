import { shallow } from 'zustand/vanilla/shallow';

import { createTextIndex, type TextIndex } from '../../lib/createTextIndex';
import type { Scheduler } from '../../platform/Scheduler';
import type { TreeCatalog } from './createLibraryCatalog';
import { addTrackEntry } from './createSearchIndex';
import { createWorkSlicer } from './createWorkSlicer';
import { type DirectoryNode, flattenTree, getNodeId, summarizeDirectory } from './directoryTree';
import { getBaseName } from './libraryIds';
import type { LibraryService } from './LibraryService';
import { unpackDirectory } from './packedDirectory';

interface LibraryIndex {
  trackIds: TextIndex<string>;
  directories: TextIndex<DirectoryNode>;
}

async function buildIndex(
  rootNodes: readonly DirectoryNode[],
  scheduler: Scheduler,
): Promise<LibraryIndex> {
  const index: LibraryIndex = { trackIds: createTextIndex(), directories: createTextIndex() };
  const slicer = createWorkSlicer(scheduler);
  for (const node of rootNodes.flatMap((root) => flattenTree(root))) {
    index.directories.addEntry(node, getBaseName(node.path));
    if (!node.directory) continue;
    const idPrefix = `${getNodeId(node)}/`;
    for (const file of unpackDirectory(node.directory)) {
      addTrackEntry(index.trackIds, idPrefix + file.fileName, file);
    }
    await slicer.countWork(node.directory.trackCount);
  }
  return index;
}

export function createLibrarySearch(
  scheduler: Scheduler,
  getCatalog: () => TreeCatalog,
): Pick<LibraryService, 'searchLibrary' | 'releaseSearchIndex'> {
  let latest: { rootNodes: readonly DirectoryNode[]; index: Promise<LibraryIndex> } | undefined;

  return {
    async searchLibrary(query, maxCount) {
      const { rootNodes } = getCatalog();
      if (!latest || !shallow(latest.rootNodes, rootNodes)) {
        latest = { rootNodes, index: buildIndex(rootNodes, scheduler) };
      }
      const { trackIds, directories } = await latest.index;
      return {
        tracks: trackIds.searchEntries(query, maxCount).map(getCatalog().getTrack),
        directories: directories.searchEntries(query, maxCount).map(summarizeDirectory),
      };
    },
    releaseSearchIndex() {
      latest = undefined;
    },
  };
}
