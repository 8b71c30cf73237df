import { getBaseName } from '../library/libraryIds';

export interface PathMatch {
  /** Up to two of the tracks that share the longest suffix; none when no file name matches. */
  trackIds: string[];
  /** The length of that suffix in path segments. */
  segmentCount: number;
}

export interface PathMatcher {
  addTrack(trackId: string, path: string): void;
  /**
   * Compares `path` from its last segment, ignoring case and Unicode form. Among equally long
   * matches, a track whose path is exactly `path` wins. Call it only after the last `addTrack`.
   */
  matchPath(path: string): PathMatch;
}

interface Candidate {
  trackId: string;
  /** The part of the path before the segments that lead to the candidate's node. */
  prefix: string;
}

/** A node of a suffix tree. Its children are built on first use. */
interface SuffixNode {
  candidates: Candidate[];
  children?: Map<string, SuffixNode>;
}

const NON_ASCII = /[^\u0020-\u007e]/;
/** Two are enough to tell a unique match from an ambiguous one. */
const MAX_RETURNED_COUNT = 2;

function foldSegment(segment: string): string {
  return (NON_ASCII.test(segment) ? segment.normalize('NFC') : segment).toLowerCase();
}

/** Equal for any two paths that can match, so that a caller can skip the other tracks. */
export function getFileNameKey(path: string): string {
  return foldSegment(getBaseName(path));
}

function insertCandidate(children: Map<string, SuffixNode>, { trackId, prefix }: Candidate): void {
  if (prefix === '') return;
  const slashIndex = prefix.lastIndexOf('/');
  const key = foldSegment(prefix.slice(slashIndex + 1));
  const candidate = { trackId, prefix: prefix.slice(0, Math.max(slashIndex, 0)) };
  const child = children.get(key);
  if (child) child.candidates.push(candidate);
  else children.set(key, { candidates: [candidate] });
}

function getChildren(node: SuffixNode): Map<string, SuffixNode> {
  if (!node.children) {
    node.children = new Map();
    for (const candidate of node.candidates) insertCandidate(node.children, candidate);
  }
  return node.children;
}

export function createPathMatcher(): PathMatcher {
  const root: SuffixNode = { candidates: [] };
  const trackIdByPath = new Map<string, string>();

  return {
    addTrack(trackId, path) {
      if (trackIdByPath.has(path)) return;
      trackIdByPath.set(path, trackId);
      insertCandidate(getChildren(root), { trackId, prefix: path });
    },
    matchPath(path) {
      const segments = path.split('/').filter((segment) => segment !== '');
      const exactTrackId = trackIdByPath.get(path);
      if (exactTrackId) return { trackIds: [exactTrackId], segmentCount: segments.length };

      let node = root;
      let segmentCount = 0;
      for (const segment of segments.reverse()) {
        const child = getChildren(node).get(foldSegment(segment));
        if (!child) break;
        node = child;
        segmentCount += 1;
      }
      const candidates = node.candidates.slice(0, MAX_RETURNED_COUNT);
      return { trackIds: candidates.map((candidate) => candidate.trackId), segmentCount };
    },
  };
}
