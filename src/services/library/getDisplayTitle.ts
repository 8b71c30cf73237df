import type { Track } from './Track';

export function getDisplayTitle(
  track: Pick<Track, 'title' | 'fileName'>,
  showFileNames: boolean,
): string {
  return showFileNames ? track.fileName : track.title;
}
