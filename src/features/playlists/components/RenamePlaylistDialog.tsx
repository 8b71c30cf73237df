import type { ReactNode } from 'react';

import { NameDialog } from '../../../components/NameDialog';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Playlist } from '../../../services/playlists/Playlist';
import { PLAYLIST_ERROR_MESSAGES } from '../../../services/playlists/playlistErrorMessages';

export function RenamePlaylistDialog(props: {
  playlist: Playlist;
  onClose: () => void;
}): ReactNode {
  const { playlist, onClose } = props;
  const { playlists } = useServices();
  const { translate } = useTranslator();

  async function renamePlaylist(name: string): Promise<string | undefined> {
    const { error } = await playlists.renamePlaylist(playlist.id, name);
    return error && translate(...PLAYLIST_ERROR_MESSAGES[error]);
  }

  return (
    <NameDialog
      title={translate('playlists.renameTitle')}
      initialName={playlist.name}
      submitLabel={translate('common.save')}
      onSubmit={renamePlaylist}
      onClose={onClose}
    />
  );
}
