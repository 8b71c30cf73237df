import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { RingtoneAdapter } from '../../platform/RingtoneAdapter';
import type { LibraryService } from '../library/LibraryService';
import type { NoticeService } from '../notices/createNoticeService';

export interface RingtoneState {
  /** The track that waits for the permission explanation to be answered. */
  explainedTrackId: string | null;
}

export interface RingtoneService {
  store: StoreApi<RingtoneState>;
  /** Explains the permission first when it is not granted. Reports by notice; never rejects. */
  setRingtone(trackId: string): Promise<void>;
  /** Closes the explanation. The ringtone is set when the user returns with the permission. */
  openPermissionScreen(): Promise<void>;
  dismissExplanation(): void;
}

interface RingtoneDependencies {
  appLifecycle: AppLifecycle;
  library: Pick<LibraryService, 'getSourceUri' | 'getTrack' | 'store'>;
  notices: NoticeService;
  ringtoneAdapter: RingtoneAdapter;
}

export function createRingtoneService({
  appLifecycle,
  library,
  notices,
  ringtoneAdapter,
}: RingtoneDependencies): RingtoneService {
  const store = createStore<RingtoneState>(() => ({ explainedTrackId: null }));
  /** The track to set on return from the permission screen. */
  let pendingTrackId: string | null = null;

  function showMissingNotice(title: string): void {
    notices.showNotice({ messageKey: 'ringtone.trackMissing', params: { title }, isError: true });
  }

  async function applyRingtone(trackId: string): Promise<void> {
    const { title, fileName, volumeId } = library.getTrack(trackId);
    try {
      const uri = await library.getSourceUri(trackId);
      if (uri === null) return showMissingNotice(title);
      const volume = library.store.getState().volumes.find(({ id }) => id === volumeId);
      // A file that another app shared has no volume, and its grant expires.
      const isRemovable = volume?.kind !== 'internal';
      await ringtoneAdapter.setRingtone({ uri, fileName, isRemovable });
      notices.showNotice({ messageKey: 'ringtone.confirmation', params: { title } });
    } catch {
      notices.showNotice({ messageKey: 'ringtone.failed', params: { title }, isError: true });
    }
  }

  appLifecycle.addForegroundListener((isForeground) => {
    if (!isForeground || pendingTrackId === null) return;
    const trackId = pendingTrackId;
    pendingTrackId = null;
    if (ringtoneAdapter.hasPermission()) void applyRingtone(trackId);
    else notices.showNotice({ messageKey: 'ringtone.permissionDenied' });
  });

  return {
    store,
    async setRingtone(trackId) {
      const { title, isMissing } = library.getTrack(trackId);
      if (isMissing) showMissingNotice(title);
      else if (ringtoneAdapter.hasPermission()) await applyRingtone(trackId);
      else store.setState({ explainedTrackId: trackId });
    },
    async openPermissionScreen() {
      pendingTrackId = store.getState().explainedTrackId;
      store.setState({ explainedTrackId: null });
      try {
        await ringtoneAdapter.openPermissionScreen();
      } catch {
        pendingTrackId = null;
        notices.showNotice({ messageKey: 'ringtone.settingsUnavailable', isError: true });
      }
    },
    dismissExplanation: () => store.setState({ explainedTrackId: null }),
  };
}
