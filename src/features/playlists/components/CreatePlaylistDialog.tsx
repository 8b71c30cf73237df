import type { ReactNode } from 'react';

import { NameDialog } from '../../../components/NameDialog';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Playlist } from '../../../services/playlists/Playlist';
import { PLAYLIST_ERROR_MESSAGES } from '../../../services/playlists/playlistErrorMessages';

interface CreatePlaylistDialogProps {
  trackIds?: readonly string[];
  /** Defaults to "New list". */
  title?: string;
  /** Shown above the name field. */
  note?: string;
  /** Called before `onClose`. */
  onCreated?: (playlist: Playlist) => void;
  onClose: () => void;
}

export function CreatePlaylistDialog(props: CreatePlaylistDialogProps): ReactNode {
  const { playlists } = useServices();
  const { translate } = useTranslator();

  async function createPlaylist(name: string): Promise<string | undefined> {
    const { playlist, error } = await playlists.createPlaylist(name, props.trackIds);
    if (error) return translate(...PLAYLIST_ERROR_MESSAGES[error]);
    props.onCreated?.(playlist);
    return undefined;
  }

  return (
    <NameDialog
      title={props.title ?? translate('playlists.newPlaylist')}
      message={props.note}
      submitLabel={translate('playlists.create')}
      onSubmit={createPlaylist}
      onClose={props.onClose}
    />
  );
}
