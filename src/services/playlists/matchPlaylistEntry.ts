import type { PathMatcher } from './createPathMatcher';

export type UnmatchedReason = 'notFound' | 'ambiguous' | 'stream' | 'notUtf8';

export type EntryMatch = { trackId: string } | { reason: UnmatchedReason };

const LOCAL_URL_PREFIX = /^(file|content|smb):/i;
/** A scheme has at least two letters, which sets it apart from a drive letter. */
const URL_PREFIX = /^[a-z][a-z\d+.-]+:\/\//i;
const ABSOLUTE_PATH_PREFIX = /^(\/|[a-z]:)/i;
/** Poweramp writes `primary/` without a leading slash. */
const PRIMARY_VOLUME_ALIAS = /^(\/+(sdcard|mnt\/sdcard|storage\/self\/primary)|primary)\//;

function decodePercentEscapes(text: string): string {
  return text.replace(/(%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return '\uFFFD';
    }
  });
}

/** Resolves `.` and `..`, and a relative `path` against `baseDirectory`. */
function resolvePath(path: string, baseDirectory: string): string {
  const isAbsolute = ABSOLUTE_PATH_PREFIX.test(path) || PRIMARY_VOLUME_ALIAS.test(path);
  const fullPath = isAbsolute ? path : `${baseDirectory}/${path}`;
  const segments: string[] = [];
  for (const segment of fullPath.replace(PRIMARY_VOLUME_ALIAS, '/storage/emulated/0/').split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}

function removeQuotes(entryUri: string): string {
  return entryUri.replace(/^"(.*)"$/s, '$1');
}

/** The paths that `entryUri` can stand for, the most likely first. */
export function listEntryPaths(entryUri: string): string[] {
  const entry = removeQuotes(entryUri);
  const path = entry.replace(LOCAL_URL_PREFIX, '').replaceAll('\\', '/');
  const decodedPath = decodePercentEscapes(path);
  if (decodedPath === path) return [path];
  // Some players escape plain paths, and others leave file URLs unescaped.
  return LOCAL_URL_PREFIX.test(entry) ? [decodedPath, path] : [path, decodedPath];
}

/** `baseDirectory` holds the playlist file; it is empty when unknown. */
export function matchPlaylistEntry(
  matcher: PathMatcher,
  entryUri: string,
  baseDirectory: string,
): EntryMatch {
  const entry = removeQuotes(entryUri);
  if (URL_PREFIX.test(entry) && !LOCAL_URL_PREFIX.test(entry)) return { reason: 'stream' };

  const paths = listEntryPaths(entryUri);
  const [best] = paths
    .map((path) => matcher.matchPath(resolvePath(path, baseDirectory)))
    .sort((first, second) => second.segmentCount - first.segmentCount);
  const [trackId, otherTrackId] = best?.trackIds ?? [];

  // A garbled directory name that ends the match may be what tells two albums apart.
  const unmatchedSegment = paths[0]?.split('/').at(-1 - (best?.segmentCount ?? 0));
  const isUnique = trackId !== undefined && otherTrackId === undefined;
  if (isUnique && !unmatchedSegment?.includes('\uFFFD')) return { trackId };
  if (paths[0]?.includes('\uFFFD')) return { reason: 'notUtf8' };
  return { reason: trackId === undefined ? 'notFound' : 'ambiguous' };
}
