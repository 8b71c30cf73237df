import type { MediaLibrary } from '../../platform/MediaLibrary';
import type { NoticeService } from '../notices/createNoticeService';
import { createUsbCopyCache } from './createUsbCopyCache';
import type { VolumeAccess } from './createVolumeAccess';
import { createTrack } from './directoryTracks';
import { EXTERNAL_VOLUME_ID, parseLibraryId } from './libraryIds';
import type { LibraryService } from './LibraryService';
import { cleanTags } from './packedDirectory';
import type { Track } from './Track';

interface Dependencies extends Pick<LibraryService, 'getTrack'> {
  mediaLibrary: MediaLibrary;
  notices: NoticeService;
  access: VolumeAccess;
  externalTracks: Map<string, Track>;
}

type TrackUriResolver = Pick<
  LibraryService,
  'getSourceUri' | 'getPlayableUri' | 'releasePlayableUris' | 'openExternalFile'
>;

export function createTrackUriResolver(dependencies: Dependencies): TrackUriResolver {
  const { mediaLibrary, notices, access, externalTracks, getTrack } = dependencies;
  const copyCache = createUsbCopyCache(mediaLibrary.usbStorage);

  function isUsbVolume(volumeId: string): boolean {
    return access.findAvailableVolume(volumeId)?.kind === 'usb';
  }

  async function getSourceUri(trackId: string): Promise<string | null> {
    if (getTrack(trackId).isMissing) return null;
    const { volumeId, relativePath } = parseLibraryId(trackId);
    if (volumeId === EXTERNAL_VOLUME_ID) return decodeURIComponent(relativePath);
    const request = isUsbVolume(volumeId)
      ? mediaLibrary.usbStorage.getFileUri(volumeId, relativePath)
      : mediaLibrary.findIndexedUri(volumeId, relativePath);
    return request.catch(() => null);
  }

  return {
    getSourceUri,
    releasePlayableUris: () => copyCache.retainTracks([]),
    async getPlayableUri(trackId, retainedTrackId) {
      void copyCache.retainTracks(retainedTrackId ? [trackId, retainedTrackId] : [trackId]);
      const track = getTrack(trackId);
      const sourceUri = await getSourceUri(trackId);
      const needsCopy = sourceUri !== null && isUsbVolume(track.volumeId);
      const uri = needsCopy ? await copyCache.getCopyUri(track, sourceUri) : sourceUri;
      // The volume may have been unplugged in the meantime.
      return getTrack(trackId).isMissing ? null : uri;
    },
    async openExternalFile(uri) {
      try {
        const file = await mediaLibrary.readExternalFile(uri);
        const track = createTrack(
          `${EXTERNAL_VOLUME_ID}/${encodeURIComponent(uri)}`,
          { volumeId: EXTERNAL_VOLUME_ID, directoryPath: '', isMissing: false },
          { ...file, ...cleanTags(file), lastModifiedMs: 0 },
        );
        externalTracks.set(track.id, track);
        return track;
      } catch {
        notices.showNotice({ messageKey: 'library.externalFileUnreadable', isError: true });
        return null;
      }
    },
  };
}
