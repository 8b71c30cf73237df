export const EXTERNAL_VOLUME_ID = 'external';
const EXTERNAL_ID_PREFIX = `${EXTERNAL_VOLUME_ID}/`;

/** Joins two parts of a path or id, either of which may be empty. */
export function joinPath(parentPath: string, childPath: string): string {
  return parentPath && childPath ? `${parentPath}/${childPath}` : parentPath || childPath;
}

/** Returns the directory id of a track id, or the parent of a directory id; empty at the top. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Splits a track id or a directory id. */
export function parseLibraryId(id: string): { volumeId: string; relativePath: string } {
  const slashIndex = id.indexOf('/');
  if (slashIndex < 0) return { volumeId: id, relativePath: '' };
  return { volumeId: id.slice(0, slashIndex), relativePath: id.slice(slashIndex + 1) };
}

/** An external track's grant ends with the process, so its id must not be restored or listed. */
export function isExternalTrackId(trackId: string): boolean {
  return trackId.startsWith(EXTERNAL_ID_PREFIX);
}

/** The path under which the device's primary user sees the file. */
export function getAbsolutePath(trackId: string): string {
  const { volumeId, relativePath } = parseLibraryId(trackId);
  return joinPath(`/storage/${volumeId === 'internal' ? 'emulated/0' : volumeId}`, relativePath);
}
