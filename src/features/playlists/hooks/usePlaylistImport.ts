import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';

interface PlaylistImport {
  isImporting: boolean;
  /** Opens the file picker, and then the report. */
  startImport: () => Promise<void>;
}

export function usePlaylistImport(): PlaylistImport {
  const { playlists } = useServices();
  const { translate } = useTranslator();
  return {
    isImporting: useStore(playlists.importStore, (state) => state.isImporting),
    async startImport() {
      const result = await playlists.importPlaylist(translate('playlists.importedName'));
      if (result) router.navigate('/playlists/import');
    },
  };
}
