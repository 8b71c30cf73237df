import { isFileUri } from '../../lib/isFileUri';

/** The router would read an opened file's URI as a route. The playback service plays the file. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isFileUri(path) ? '/' : path;
}
