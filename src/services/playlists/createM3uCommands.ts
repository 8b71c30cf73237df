import { createStore, type StoreApi } from 'zustand/vanilla';

import { parsePlaylistFile } from '../../lib/parsePlaylistFile';
import { createUniqueName } from '../../lib/validateName';
import type { FileStore } from '../../platform/FileStore';
import type { Scheduler } from '../../platform/Scheduler';
import { removeExtension } from '../library/fileNames';
import { getAbsolutePath, getBaseName, getParentPath } from '../library/libraryIds';
import type { LibraryService } from '../library/LibraryService';
import type { NoticeService } from '../notices/createNoticeService';
import { createPathMatcher, getFileNameKey, type PathMatcher } from './createPathMatcher';
import type { PlaylistRepository } from './createPlaylistRepository';
import { forEachInSlices } from './forEachInSlices';
import { formatM3u, formatM3uFileName, type M3uEntry, parseM3uName } from './formatM3u';
import { listEntryPaths, matchPlaylistEntry, type UnmatchedReason } from './matchPlaylistEntry';
import { pickTextFile, type TextFileError } from './pickTextFile';
import { getTrackIds, MAX_PLAYLIST_ITEM_COUNT, type Playlist } from './Playlist';
import type { PlaylistError, PlaylistResult } from './PlaylistService';

export const MAX_M3U_FILE_MB = 20;

export interface UnmatchedEntry {
  /** Counts the file's entries from 1. */
  position: number;
  entryUri: string;
  reason: UnmatchedReason;
}

export interface ImportReport {
  /** Absent when no entry matched. */
  playlist?: Playlist;
  entryCount: number;
  unmatchedEntries: UnmatchedEntry[];
}

export type ImportError = TextFileError | PlaylistError | 'hls' | 'noEntries' | 'libraryNotReady';

export type ImportResult = ImportReport | { error: ImportError };

export interface ImportState {
  isImporting: boolean;
  /** Of the latest import that was not cancelled. */
  result: ImportResult | null;
}

export interface M3uCommands {
  importStore: StoreApi<ImportState>;
  /**
   * Lets the user pick an M3U or PLS file and creates a playlist of the entries that match. Its name
   * is the file's `#PLAYLIST` directive, its file name or `fallbackName`. Resolves to null on cancel.
   */
  importPlaylist(fallbackName: string): Promise<ImportResult | null>;
  /** Lets the user pick a directory, and shows the outcome as a notice. */
  exportPlaylist(playlistId: string): Promise<void>;
}

interface Dependencies {
  fileStore: FileStore;
  library: LibraryService;
  notices: NoticeService;
  repository: PlaylistRepository;
  scheduler: Scheduler;
  insertPlaylist(name: string, trackIds: readonly string[]): PlaylistResult;
}

export function createM3uCommands(dependencies: Dependencies): M3uCommands {
  const { fileStore, library, notices, repository, scheduler, insertPlaylist } = dependencies;
  const importStore = createStore<ImportState>(() => ({ isImporting: false, result: null }));

  /** Includes missing playlist items, so that an export imports again unchanged. */
  async function buildMatcher(entryUris: readonly string[]): Promise<PathMatcher> {
    const fileNameKeys = new Set<string>();
    await forEachInSlices(entryUris, scheduler, (entryUri) => {
      for (const path of listEntryPaths(entryUri)) fileNameKeys.add(getFileNameKey(path));
    });
    const matcher = createPathMatcher();
    const knownIds = library.store.getState().catalog.getKnownTrackIds();
    const trackIds = knownIds.concat(repository.getPlaylists().flatMap(getTrackIds));
    await forEachInSlices(trackIds, scheduler, (id) => {
      if (fileNameKeys.has(getFileNameKey(id))) matcher.addTrack(id, getAbsolutePath(id));
    });
    return matcher;
  }

  async function importText(
    text: string,
    path: string,
    fallbackName: string,
  ): Promise<ImportResult> {
    const { format, entryUris } = parsePlaylistFile(text);
    const entryCount = entryUris.length;
    if (format === 'hls') return { error: 'hls' };
    if (entryCount === 0) return { error: 'noEntries' };
    if (entryCount > MAX_PLAYLIST_ITEM_COUNT) return { error: 'playlistFull' };

    const matcher = await buildMatcher(entryUris);
    const trackIds: string[] = [];
    const unmatchedEntries: UnmatchedEntry[] = [];
    await forEachInSlices(entryUris, scheduler, (entryUri) => {
      const match = matchPlaylistEntry(matcher, entryUri, getParentPath(path));
      const position = trackIds.length + unmatchedEntries.length + 1;
      if ('trackId' in match) trackIds.push(match.trackId);
      else unmatchedEntries.push({ position, entryUri, reason: match.reason });
    });
    if (trackIds.length === 0) return { entryCount, unmatchedEntries };

    const fileStem = removeExtension(getBaseName(path)).trim();
    const statedName = parseM3uName(text);
    const name = (statedName.includes('\uFFFD') ? '' : statedName) || fileStem || fallbackName;
    const existingNames = repository.getPlaylists().map((playlist) => playlist.name);
    const { playlist, error } = insertPlaylist(createUniqueName(name, existingNames), trackIds);
    return error ? { error } : { playlist, entryCount, unmatchedEntries };
  }

  async function importPickedFile(fallbackName: string): Promise<ImportResult | null> {
    await repository.waitUntilRestored();
    if (!library.store.getState().hasScanned) return { error: 'libraryNotReady' };
    const file = await pickTextFile(fileStore, MAX_M3U_FILE_MB);
    if (!file || 'error' in file) return file;
    return importText(file.text, file.path ?? '', fallbackName);
  }

  return {
    importStore,

    async importPlaylist(fallbackName) {
      if (importStore.getState().isImporting) return null;
      importStore.setState({ isImporting: true });
      try {
        const result = await importPickedFile(fallbackName);
        if (result) importStore.setState({ result });
        return result;
      } finally {
        importStore.setState({ isImporting: false });
      }
    },

    async exportPlaylist(playlistId) {
      const playlist = repository.getPlaylist(playlistId);
      if (!playlist) return;
      const { name } = playlist;
      const entries: M3uEntry[] = [];
      await forEachInSlices(playlist.items, scheduler, ({ trackId }) => {
        const { title, artist, durationMs } = library.getTrack(trackId);
        entries.push({ title, artist, durationMs, path: getAbsolutePath(trackId) });
      });
      try {
        const isSaved = await fileStore.exportFile({
          fileName: formatM3uFileName(name),
          mimeType: 'audio/x-mpegurl',
          text: formatM3u(name, entries),
        });
        if (isSaved) notices.showNotice({ messageKey: 'playlists.exported', params: { name } });
      } catch {
        notices.showNotice({ messageKey: 'playlists.exportFailed', isError: true });
      }
    },
  };
}
