import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { TranslationKey } from '../../i18n/TranslationKey';
import { createEmitter } from '../../lib/createEmitter';
import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { MediaLibrary } from '../../platform/MediaLibrary';
import type { Scheduler } from '../../platform/Scheduler';
import type { NoticeService } from '../notices/createNoticeService';
import type { SettingsService } from '../settings/createSettingsService';
import type { StorageService } from '../storage/StorageService';
import { createArtworkLoader } from './createArtworkLoader';
import { createCatalogBuilder } from './createCatalogBuilder';
import { createLibrarySearch } from './createLibrarySearch';
import { createTrackUriResolver } from './createTrackUriResolver';
import { type AccessChange, createVolumeAccess } from './createVolumeAccess';
import { createVolumeTable } from './createVolumeTable';
import type { LibraryService, LibraryState, ScanState } from './LibraryService';
import { createLibraryScanner } from './scan/createLibraryScanner';
import type { Track } from './Track';

/** The media index reports each file separately, so one scan covers this much of a burst. */
export const INDEX_CHANGE_DELAY_MS = 2000;

interface Dependencies {
  mediaLibrary: MediaLibrary;
  scheduler: Scheduler;
  appLifecycle: AppLifecycle;
  storage: StorageService;
  settings: SettingsService;
  notices: NoticeService;
}

export function createLibraryService(dependencies: Dependencies): LibraryService {
  const { mediaLibrary, scheduler, appLifecycle, storage, settings, notices } = dependencies;
  const unmountEmitter = createEmitter<string>();
  const externalTracks = new Map<string, Track>();
  const access = createVolumeAccess(mediaLibrary, handleAccessChange);
  const table = createVolumeTable(storage, publishCatalog);
  const buildCatalog = createCatalogBuilder(access, externalTracks);
  const scanner = createLibraryScanner({ mediaLibrary, scheduler, access, table, updateScanState });
  const uriResolver = createTrackUriResolver({
    mediaLibrary,
    notices,
    access,
    externalTracks,
    getTrack,
  });

  let catalogState = buildCatalog([], settings.store.getState().settings);
  let isScanningEnabled = false;
  let isIndexScanScheduled = false;
  let resolveRestoration: () => void;
  const restoration = new Promise<void>((resolve) => (resolveRestoration = resolve));

  const store = createStore<LibraryState>(() => ({
    isRestored: false,
    permission: 'undetermined',
    scan: { phase: 'idle', trackCount: 0, error: null },
    hasScanned: false,
    ...catalogState,
  }));

  function updateState(changes: Partial<LibraryState>): void {
    const state = { ...store.getState(), ...changes };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function publishCatalog(): void {
    catalogState = buildCatalog(table.getVolumes(), settings.store.getState().settings);
    updateState({ ...catalogState, permission: access.getPermission() });
  }

  function updateScanState(changes: Partial<ScanState>): void {
    const { scan: previous, hasScanned } = store.getState();
    const scan = { ...previous, ...changes };
    if (shallow(scan, previous)) return;
    updateState({ scan, hasScanned: hasScanned || changes.phase === 'idle' });
  }

  function getTrack(trackId: string): Track {
    return catalogState.catalog.getTrack(trackId);
  }

  function showError(messageKey: TranslationKey): void {
    notices.showNotice({ messageKey, isError: true });
  }

  async function scanVolumes(volumes: readonly { id: string }[]): Promise<void> {
    if (isScanningEnabled) await scanner.scanVolumes(volumes.map(({ id }) => id));
  }

  function handleAccessChange({ gainedVolumeIds, lostVolumeIds }: AccessChange): void {
    publishCatalog();
    for (const volumeId of lostVolumeIds) {
      scanner.interruptVolume(volumeId);
      unmountEmitter.emitEvent(volumeId);
    }
    void scanVolumes(gainedVolumeIds.map((id) => ({ id })));
  }

  function scheduleIndexScan(): void {
    if (isIndexScanScheduled) return;
    isIndexScanScheduled = true;
    scheduler.startTimer(INDEX_CHANGE_DELAY_MS, () => {
      isIndexScanScheduled = false;
      void scanVolumes(access.getAvailableVolumes().filter(({ kind }) => kind !== 'usb'));
    });
  }

  settings.store.subscribe(publishCatalog);

  return {
    store,
    getTrack,
    ...uriResolver,
    ...createArtworkLoader({ mediaLibrary, getTrack, getSourceUri: uriResolver.getSourceUri }),
    ...createLibrarySearch(scheduler, () => catalogState.catalog),
    addVolumeUnmountListener: unmountEmitter.addListener,
    addTrackMoveListener: table.addTrackMoveListener,
    addTrackReferenceSource: table.addTrackReferenceSource,
    waitUntilRestored: () => restoration,

    async restoreState() {
      const hasScanned = await table.restoreVolumes();
      mediaLibrary.addVolumeListener(() => void access.refreshAccess());
      appLifecycle.addForegroundListener((isForeground) => {
        if (isForeground) void access.refreshAccess();
      });
      await access.refreshAccess();
      updateState({ isRestored: true, hasScanned });
      resolveRestoration();
      void uriResolver.releasePlayableUris();
    },
    enableScanning() {
      isScanningEnabled = true;
      mediaLibrary.addIndexListener(scheduleIndexScan);
      void scanVolumes(access.getAvailableVolumes());
    },
    async requestPermission() {
      await restoration;
      try {
        if (access.getPermission() === 'blocked') await mediaLibrary.openPermissionSettings();
        else await mediaLibrary.requestPermission();
      } catch {
        showError('library.permissionRequestFailed');
      }
      await access.refreshAccess();
    },
    async requestUsbGrant(volumeId) {
      await restoration;
      try {
        if (!(await mediaLibrary.usbStorage.pickDirectory(volumeId))) return;
      } catch {
        return showError('library.pickerFailed');
      }
      const wasAvailable = access.findAvailableVolume(volumeId) !== undefined;
      await access.refreshAccess();
      if (!access.findAvailableVolume(volumeId)) return showError('library.wrongUsbDirectory');
      // A first grant has already started a scan; a later one may cover another directory.
      await scanVolumes(wasAvailable ? [{ id: volumeId }] : []);
    },
    async rescanLibrary() {
      await restoration;
      await access.refreshAccess();
      await scanVolumes(access.getAvailableVolumes());
    },
    forgetVolume: (volumeId) => void scanner.clearVolume(volumeId),
    setDirectoryHidden(directoryId, isHidden) {
      const { hiddenDirectoryIds } = settings.store.getState().settings;
      const otherIds = hiddenDirectoryIds.filter((id) => id !== directoryId);
      void settings.updateSettings({
        hiddenDirectoryIds: isHidden ? [...otherIds, directoryId] : otherIds,
      });
    },
    setTrackSortOrder(directoryId, sortOrder) {
      const trackSortOrders = { ...settings.store.getState().settings.trackSortOrders };
      if (sortOrder === 'trackOrder') delete trackSortOrders[directoryId];
      else trackSortOrders[directoryId] = sortOrder;
      void settings.updateSettings({ trackSortOrders });
    },
  };
}
