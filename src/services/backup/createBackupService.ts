import type { FileStore } from '../../platform/FileStore';
import type { Scheduler } from '../../platform/Scheduler';
import type { EffectsService } from '../effects/EffectsService';
import type { LibraryService } from '../library/LibraryService';
import { pickTextFile, type TextFileError } from '../playlists/pickTextFile';
import { findLimitError } from '../playlists/Playlist';
import type { PlaylistService } from '../playlists/PlaylistService';
import type { RadioService } from '../radio/RadioService';
import type { SettingsService } from '../settings/createSettingsService';
import type { Settings } from '../settings/Settings';
import {
  type Backup,
  type BackupParseFailure,
  formatBackup,
  MAX_BACKUP_FILE_MB,
  parseBackup,
} from './backupFile';
import { remapDirectorySettings } from './remapDirectorySettings';

export type BackupFileFailure = BackupParseFailure | { error: TextFileError };

/** `unavailable`: a stored record could not be read, so the backup would be incomplete. */
export type ExportOutcome = 'saved' | 'cancelled' | 'unavailable' | 'writeFailed';

/** After `writeFailed`, everything is in memory and the storage service retries the one write. */
export type RestoreOutcome = 'restored' | 'unavailable' | 'overLimit' | 'writeFailed';

export interface BackupService {
  /** Lets the user pick a directory, and writes the backup there. */
  exportBackup(): Promise<ExportOutcome>;
  /** Lets the user pick a file and validates it. Changes nothing. Resolves to null on cancel. */
  pickBackup(): Promise<{ backup: Backup } | BackupFileFailure | null>;
  /** Merges all of `backup` in one atomic write, or none of it. Deletes nothing. */
  restoreBackup(backup: Backup): Promise<RestoreOutcome>;
}

interface Dependencies {
  effects: EffectsService;
  fileStore: FileStore;
  library: LibraryService;
  playlists: PlaylistService;
  radio: RadioService;
  scheduler: Scheduler;
  settings: SettingsService;
  /** Resolves when the services above have restored their stored state. */
  restoration: Promise<void>;
}

/** The backup's choices win; hidden directories and sort orders of both are kept. */
function mergeSettings(current: Settings, restored: Settings): Settings {
  return {
    ...restored,
    hiddenDirectoryIds: [
      ...new Set([...current.hiddenDirectoryIds, ...restored.hiddenDirectoryIds]),
    ],
    trackSortOrders: { ...current.trackSortOrders, ...restored.trackSortOrders },
  };
}

/** In local time, such as `Foldtone backup 2026-03-09.json`. */
function formatFileName(date: Date): string {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Foldtone backup ${parts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

export function createBackupService(dependencies: Dependencies): BackupService {
  const { effects, fileStore, library, playlists, radio, restoration, scheduler, settings } =
    dependencies;

  function areRecordsAvailable(): boolean {
    return (
      playlists.store.getState().status === 'ready' &&
      radio.isWritable() &&
      effects.isWritable() &&
      settings.isWritable()
    );
  }

  /** Returns null, and changes nothing, when the presets would pass their limit. */
  function mergePresets(presets: Backup['presets']): Promise<boolean> | null {
    try {
      return effects.mergePresets(presets).saved;
    } catch (error) {
      if (error instanceof RangeError) return null;
      throw error;
    }
  }

  return {
    async exportBackup() {
      await restoration;
      if (!areRecordsAvailable()) return 'unavailable';
      const date = new Date(scheduler.getTimeMs());
      const text = formatBackup({
        createdAt: date.toISOString(),
        playlists: playlists.getBackupData(),
        stations: radio.getBackupData(),
        presets: [...effects.getPresets()],
        settings: settings.store.getState().settings,
      });
      try {
        const file = { fileName: formatFileName(date), mimeType: 'application/json', text };
        return (await fileStore.exportFile(file)) ? 'saved' : 'cancelled';
      } catch {
        return 'writeFailed';
      }
    },

    async pickBackup() {
      const file = await pickTextFile(fileStore, MAX_BACKUP_FILE_MB);
      return !file || 'error' in file ? file : parseBackup(file.text);
    },

    async restoreBackup(backup) {
      await restoration;
      if (!areRecordsAvailable()) return 'unavailable';
      if (findLimitError(backup.playlists.map(({ trackIds }) => trackIds.length)))
        return 'overLimit';
      const resolvedPlaylists = await playlists.resolveBackupData(backup.playlists);

      // No `await` separates the checks and the merges, so the four records share one write.
      const isWithinLimits =
        playlists.canMergeBackupData(resolvedPlaylists) &&
        radio.canMergeBackupData(backup.stations);
      const presetsSaved = isWithinLimits && mergePresets(backup.presets);
      if (!presetsSaved) return 'overLimit';
      const restoredSettings = remapDirectorySettings(backup.settings, library.store.getState());
      const results = await Promise.all([
        playlists.mergeBackupData(resolvedPlaylists),
        radio.mergeBackupData(backup.stations),
        presetsSaved,
        settings.updateSettings(
          mergeSettings(settings.store.getState().settings, restoredSettings),
        ),
      ]);
      return results.every(Boolean) ? 'restored' : 'writeFailed';
    },
  };
}
