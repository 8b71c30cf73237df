import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { type ImportError, MAX_M3U_FILE_MB } from '../../../services/playlists/createM3uCommands';
import {
  type Message,
  PLAYLIST_ERROR_MESSAGES,
} from '../../../services/playlists/playlistErrorMessages';
import { ImportReportList } from '../components/ImportReportList';
import { usePlaylistImport } from '../hooks/usePlaylistImport';

const IMPORT_ERROR_MESSAGES: Record<ImportError, Message> = {
  ...PLAYLIST_ERROR_MESSAGES,
  tooLarge: ['playlists.importErrorTooLarge', { limit: MAX_M3U_FILE_MB }],
  readFailed: ['playlists.importErrorReadFailed'],
  notUtf8: ['playlists.importErrorNotUtf8'],
  hls: ['playlists.importErrorHls'],
  noEntries: ['playlists.importErrorNoEntries'],
  libraryNotReady: ['playlists.importErrorLibraryNotReady'],
};

export function ImportReportScreen(): ReactNode {
  const { translate } = useTranslator();
  const result = useStore(useServices().playlists.importStore, (state) => state.result);
  const { isImporting, startImport } = usePlaylistImport();
  const title = translate('playlists.importAction');
  const action = {
    label: translate(isImporting ? 'playlists.importing' : 'playlists.chooseFile'),
    onPress: startImport,
  };

  function renderContent(): ReactNode {
    if (result && !('error' in result))
      return <ImportReportList report={result} retryAction={action} />;
    return (
      <ScrollContent>
        <EmptyState
          isError={result !== null}
          icon={result ? 'alert-circle-outline' : 'document-text-outline'}
          title={result ? translate('playlists.importFailedTitle') : title}
          message={
            result
              ? translate(...IMPORT_ERROR_MESSAGES[result.error])
              : translate('playlists.importHint')
          }
          action={action}
        />
      </ScrollContent>
    );
  }

  return (
    <Screen title={title} hasBackButton>
      {renderContent()}
    </Screen>
  );
}
