import { router } from 'expo-router';

/** The route names of the tabs, in display order. */
export const TAB_NAMES = ['(player)', 'directories', 'playlists', 'radio', 'settings'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export function openPlaylist(playlistId: string): void {
  router.navigate(`/playlists/${playlistId}`, { withAnchor: true });
}

export function openQueue(): void {
  router.navigate('/queue');
}

export function openEffects(): void {
  router.navigate('/effects', { withAnchor: true });
}

const SEARCH_PATHS: Partial<Record<TabName, string>> = {
  directories: '/directories/search',
  playlists: '/playlists/search',
};

/** Opens the library search in the stack of `tabName`, or of the Player for other tabs. */
export function openSearch(tabName: TabName): void {
  router.navigate(SEARCH_PATHS[tabName] ?? '/search', { withAnchor: true });
}
