import type { DirectorySummary } from './LibraryCatalog';
import { getBaseName, getParentPath, joinPath } from './libraryIds';
import type { PackedDirectory, StoredVolume } from './libraryRecord';

export interface DirectoryNode {
  volumeId: string;
  path: string;
  parent: DirectoryNode | undefined;
  children: DirectoryNode[];
  /** Undefined for a directory that holds only subdirectories. */
  directory: PackedDirectory | undefined;
  /** Includes all subdirectories, as `durationMs` does. */
  trackCount: number;
  durationMs: number;
}

/** The visible directories of one volume by path. Empty when the volume has no visible track. */
export type DirectoryTree = ReadonlyMap<string, DirectoryNode>;

function buildDirectoryTree(
  volume: StoredVolume,
  hiddenDirectoryIds: readonly string[],
): DirectoryTree {
  const hiddenIds = new Set(hiddenDirectoryIds);
  const nodes = new Map<string, DirectoryNode>();

  /** Adds the missing ancestors too. Returns undefined in and below a hidden directory. */
  function addNode(path: string): DirectoryNode | undefined {
    if (hiddenIds.size > 0 && hiddenIds.has(joinPath(volume.id, path))) return undefined;
    let parent: DirectoryNode | undefined;
    if (path) {
      const parentPath = getParentPath(path);
      parent = nodes.get(parentPath) ?? addNode(parentPath);
      if (!parent) return undefined;
    }
    const node: DirectoryNode = {
      volumeId: volume.id,
      path,
      parent,
      children: [],
      directory: undefined,
      trackCount: 0,
      durationMs: 0,
    };
    parent?.children.push(node);
    nodes.set(path, node);
    return node;
  }

  for (const directory of volume.directories) {
    let node = nodes.get(directory.path) ?? addNode(directory.path);
    if (node) node.directory = directory;
    for (; node; node = node.parent) {
      node.trackCount += directory.trackCount;
      node.durationMs += directory.durationMs;
    }
  }
  return nodes;
}

const latestTrees = new WeakMap<
  StoredVolume,
  { hiddenDirectoryIds: readonly string[]; tree: DirectoryTree }
>();

/** Keeps its identity while both arguments do, so that a new sort order rebuilds nothing. */
export function getDirectoryTree(
  volume: StoredVolume,
  hiddenDirectoryIds: readonly string[],
): DirectoryTree {
  const latest = latestTrees.get(volume);
  if (latest?.hiddenDirectoryIds === hiddenDirectoryIds) return latest.tree;
  const tree = buildDirectoryTree(volume, hiddenDirectoryIds);
  latestTrees.set(volume, { hiddenDirectoryIds, tree });
  return tree;
}

export function getNodeId(node: DirectoryNode): string {
  return joinPath(node.volumeId, node.path);
}

function getFirstTrackId(node: DirectoryNode): string {
  if (node.directory) return `${getNodeId(node)}/${node.directory.fileNames.split('/', 1)[0]}`;
  return node.children[0] ? getFirstTrackId(node.children[0]) : '';
}

export function summarizeDirectory(node: DirectoryNode): DirectorySummary {
  return {
    id: getNodeId(node),
    volumeId: node.volumeId,
    name: getBaseName(node.path),
    directoryCount: node.children.length,
    trackCount: node.trackCount,
    artworkTrackId: getFirstTrackId(node),
  };
}

/** Lists `root` and everything below it in play order: subdirectories before their parent. */
export function flattenTree(root: DirectoryNode, nodes: DirectoryNode[] = []): DirectoryNode[] {
  for (const child of root.children) flattenTree(child, nodes);
  nodes.push(root);
  return nodes;
}

/** Skips directories that only lead to another, such as `Android/media/<package>`. */
function skipSingleChildren(node: DirectoryNode): DirectoryNode {
  const [child, sibling] = node.children;
  return child && !sibling && !node.directory ? skipSingleChildren(child) : node;
}

/** The contents of the volume's `Music` directory, then its other top-level directories. */
export function selectTopDirectories(root: DirectoryNode): DirectoryNode[] {
  const music = root.children.find((node) => node.path.toLowerCase() === 'music');
  const others = root.children.filter((node) => node !== music).map(skipSingleChildren);
  if (!music) return others;
  return (music.directory ? [music] : []).concat(music.children, others);
}
