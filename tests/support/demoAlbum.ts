import { DEMO_ALBUM_DIRECTORY_ID } from '../../dev/demo/demoLibrary';
import { encodeRouteParam } from '../../src/lib/routeParam';
import type { Services } from '../../src/services/createServices';

export const getDirectoryPath = (id: string) => `/directories/browse?id=${encodeRouteParam(id)}`;

export const DEMO_ALBUM_PATH = getDirectoryPath(DEMO_ALBUM_DIRECTORY_ID);

export function playDemoAlbum({ library, playback }: Services) {
  const trackIds = library.store.getState().catalog.getDirectoryTrackIds(DEMO_ALBUM_DIRECTORY_ID);
  playback.playTracks(trackIds, { source: { kind: 'directory', name: 'Late Ferry' } });
}

export const getQueueTitles = ({ library, playback }: Services) =>
  playback.store.getState().items.map((item) => library.getTrack(item.trackId).title);

/** Starts at "Copper Sky", so that the current item has a previous and a next one. */
export function playSecondDemoTrack(services: Services) {
  playDemoAlbum(services);
  services.playback.skipToNext();
}
