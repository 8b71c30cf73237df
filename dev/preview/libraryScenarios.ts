import { DEMO_ALBUM_DIRECTORY_ID, DEMO_FILES, DEMO_USB_VOLUME_ID } from '../demo/demoLibrary';
import { generateLibrary } from '../generateLibrary';
import type { Scenario } from './Scenario';

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  'first-launch': {
    configurePlatform({ mediaLibrary }) {
      mediaLibrary.setPermission('undetermined');
      mediaLibrary.setUsbGrant(DEMO_USB_VOLUME_ID, null);
    },
  },
  'permission-blocked': {
    configurePlatform: ({ mediaLibrary }) => mediaLibrary.setPermission('blocked'),
  },
  'no-music': {
    configurePlatform({ mediaLibrary }) {
      mediaLibrary.unmountVolume(DEMO_USB_VOLUME_ID);
      for (const { volumeId = 'internal', relativePath } of DEMO_FILES) {
        mediaLibrary.removeFile(`${volumeId}/${relativePath}`);
      }
    },
  },
  scanning: {
    isScanStalled: true,
    configurePlatform: ({ mediaLibrary }) => void mediaLibrary.stallOperation('list'),
  },
  'scan-failed': {
    configurePlatform: ({ mediaLibrary }) => void mediaLibrary.failOperation('list', 'internal'),
  },
  'usb-not-granted': {
    configurePlatform: ({ mediaLibrary }) => mediaLibrary.setUsbGrant(DEMO_USB_VOLUME_ID, null),
  },
  'usb-unplugged': {
    runCommands: ({ platform }) => platform.mediaLibrary.unmountVolume(DEMO_USB_VOLUME_ID),
  },
  'large-library': {
    configurePlatform: ({ mediaLibrary }) => void mediaLibrary.addFiles(generateLibrary(50_000)),
  },
  playing: {
    runCommands({ services: { library, playback } }) {
      const { catalog } = library.store.getState();
      const albumTrackIds = catalog.getDirectoryTrackIds(DEMO_ALBUM_DIRECTORY_ID);
      const source = { kind: 'directory', name: 'Late Ferry' } as const;
      playback.playTracks(albumTrackIds, { source, startIndex: 1 });
      playback.seekTo(87_000);
    },
  },
};
