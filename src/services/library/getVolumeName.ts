import type { TranslationKey } from '../../i18n/TranslationKey';
import type { Translator } from '../../i18n/Translator';
import type { VolumeKind } from '../../platform/MediaLibrary';
import type { Volume } from './LibraryService';

const VOLUME_NAME_KEYS: Record<VolumeKind, TranslationKey> = {
  internal: 'library.internalStorage',
  sd: 'library.sdCard',
  usb: 'library.usbDrive',
};

/** Names a volume by its kind, and by the system's label when several volumes share that kind. */
export function getVolumeName(
  volumeId: string,
  volumes: readonly Volume[],
  translate: Translator['translate'],
): string {
  const volume = volumes.find(({ id }) => id === volumeId);
  if (!volume) return translate('library.otherStorage');
  const isKindShared = volumes.some(({ id, kind }) => id !== volumeId && kind === volume.kind);
  return isKindShared && volume.label ? volume.label : translate(VOLUME_NAME_KEYS[volume.kind]);
}
