import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { useDismissAction } from '../../../components/useDismissAction';
import type { DirectoryListing, DirectorySummary } from '../../../services/library/LibraryCatalog';
import type { Track } from '../../../services/library/Track';

export type PickerEntry = DirectorySummary | Track;

interface PickerDirectory {
  /** Undefined at the top, which is also shown when the open directory is gone. */
  listing?: DirectoryListing;
  entries: PickerEntry[];
  /** Of the open directory and its subdirectories. */
  trackIds: string[];
  enterDirectory: (directoryId: string) => void;
  leaveDirectory: () => void;
}

/** Browses the directories inside one screen, so that the selection outlives each of them. */
export function usePickerDirectory(): PickerDirectory {
  const { store } = useServices().library;
  const catalog = useStore(store, (state) => state.catalog);
  const volumes = useStore(store, (state) => state.volumes);
  const [history, setHistory] = useState<string[]>([]);
  const directoryId = history.at(-1);

  const content = useMemo(() => {
    const listing = directoryId ? catalog.getDirectoryListing(directoryId) : undefined;
    if (listing) {
      const entries = [...listing.directories, ...listing.tracks];
      return { listing, entries, trackIds: catalog.getDirectoryTrackIds(listing.id) };
    }
    const volumeRoots = volumes.flatMap(({ id }) => catalog.getDirectoryListing(id) ?? []);
    const topDirectories = catalog
      .getTopDirectories()
      .filter(({ id, volumeId }) => id !== volumeId);
    return { entries: [...topDirectories, ...volumeRoots], trackIds: [] };
  }, [catalog, volumes, directoryId]);

  const enterDirectory = useCallback((id: string) => setHistory((ids) => [...ids, id]), []);
  const leaveDirectory = (): void => setHistory(history.slice(0, -1));
  useDismissAction(leaveDirectory, useIsFocused() && content.listing !== undefined);

  return { ...content, enterDirectory, leaveDirectory };
}
