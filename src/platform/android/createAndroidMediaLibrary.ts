import { Linking } from 'react-native';

import {
  getNativeMediaLibrary,
  type NativeIndexRow,
  type NativePermissionResponse,
} from '../../../modules/media-library';
import type { MediaFile, MediaLibrary, PermissionStatus } from '../MediaLibrary';
import { createAndroidUsbStorage } from './createAndroidUsbStorage';

/** `MediaStore.UNKNOWN_STRING`. */
const UNKNOWN_TAG = '<unknown>';
const TRACK_NUMBERS_PER_DISC = 1000;

function toPermissionStatus({ status, canAskAgain }: NativePermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function toTag(value: string | null | undefined): string | undefined {
  return value && value !== UNKNOWN_TAG ? value : undefined;
}

function toMediaFile(row: NativeIndexRow): MediaFile {
  return {
    relativePath: row.relativePath,
    title: toTag(row.title),
    artist: toTag(row.artist),
    album: toTag(row.album),
    durationMs: row.durationMs,
    discNo: Math.floor(row.track / TRACK_NUMBERS_PER_DISC) || undefined,
    trackNo: row.track % TRACK_NUMBERS_PER_DISC || undefined,
    sizeBytes: row.sizeBytes,
    lastModifiedMs: row.modifiedSeconds * 1000,
  };
}

export function createAndroidMediaLibrary(): MediaLibrary {
  const nativeModule = getNativeMediaLibrary();

  return {
    usbStorage: createAndroidUsbStorage(),
    getPermissionStatus: async () => toPermissionStatus(await nativeModule.getPermission()),
    requestPermission: async () => toPermissionStatus(await nativeModule.requestPermission()),
    openPermissionSettings: () => Linking.openSettings(),
    listMountedVolumes: () => nativeModule.listMountedVolumes(),
    addVolumeListener(listener) {
      const subscription = nativeModule.addListener('onVolumesChange', listener);
      return () => subscription.remove();
    },
    addIndexListener(listener) {
      const subscription = nativeModule.addListener('onIndexChange', listener);
      return () => subscription.remove();
    },
    async readIndexPage(volumeId, afterRowId, maxCount) {
      const rows = await nativeModule.readIndexRows(volumeId, afterRowId, maxCount);
      return { files: rows.map(toMediaFile), lastRowId: rows[maxCount - 1]?.rowId ?? null };
    },
    findIndexedUri: (volumeId, relativePath) => nativeModule.findIndexedUri(volumeId, relativePath),
    filterExistingPaths: (volumeId, paths) => nativeModule.filterExistingPaths(volumeId, paths),
    readArtwork: ({ sourceUri, cacheKey, sizePx }) =>
      nativeModule.readArtwork(sourceUri, cacheKey, sizePx),
    async readExternalFile(uri) {
      const file = await nativeModule.readExternalFile(uri);
      return {
        fileName: file.fileName,
        sizeBytes: file.sizeBytes,
        title: toTag(file.title),
        artist: toTag(file.artist),
        album: toTag(file.album),
        durationMs: file.durationMs ?? undefined,
      };
    },
  };
}
