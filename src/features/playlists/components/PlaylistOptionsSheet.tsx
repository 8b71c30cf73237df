import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { OptionsSheet } from '../../../components/OptionsSheet';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { getTrackIds, type Playlist } from '../../../services/playlists/Playlist';
import { useQueueOptions } from '../../track-options/hooks/useQueueOptions';
import { usePlaylistSummary } from '../hooks/usePlaylistSummary';
import { openTrackPicker } from '../openTrackPicker';
import { AddToPlaylistSheet } from './AddToPlaylistSheet';
import { PlaylistArtwork } from './PlaylistArtwork';
import { RenamePlaylistDialog } from './RenamePlaylistDialog';

interface PlaylistOptionsSheetProps {
  playlist: Playlist;
  /** Called just before the playlist is deleted. */
  onDelete?: () => void;
  onClose: () => void;
}

/** The menu of a playlist, and the dialogs that replace it. */
export function PlaylistOptionsSheet(props: PlaylistOptionsSheetProps): ReactNode {
  const { playlist, onDelete, onClose } = props;
  const { playlists } = useServices();
  const { translate } = useTranslator();
  const { description, missingCount, isPlayable } = usePlaylistSummary(playlist);
  const [step, setStep] = useState<'menu' | 'copy' | 'rename' | 'delete'>('menu');
  const queueOptions = useQueueOptions(
    () => getTrackIds(playlist),
    () => setStep('copy'),
  );

  function deletePlaylist(): void {
    onClose();
    onDelete?.();
    void playlists.deletePlaylist(playlist.id);
  }

  if (step === 'copy') {
    return (
      <AddToPlaylistSheet
        trackIds={getTrackIds(playlist)}
        sourcePlaylistId={playlist.id}
        onClose={onClose}
      />
    );
  }
  if (step === 'rename') return <RenamePlaylistDialog playlist={playlist} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <Dialog
        title={translate('playlists.deleteTitle', { name: playlist.name })}
        message={translate('playlists.deleteMessage')}
        action={{ label: translate('common.delete'), isDestructive: true, onPress: deletePlaylist }}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionsSheet
      title={playlist.name}
      subtitle={description}
      leading={<PlaylistArtwork playlist={playlist} />}
      onClose={onClose}
      options={[
        ...(isPlayable ? queueOptions : []),
        {
          label: translate('playlists.addTracks'),
          icon: 'musical-notes-outline',
          onPress: () => openTrackPicker(playlist.id),
        },
        {
          label: translate('common.rename'),
          icon: 'create-outline',
          keepsOpen: true,
          onPress: () => setStep('rename'),
        },
        playlist.items.length > 0 && {
          label: translate('playlists.exportAction'),
          icon: 'download-outline',
          onPress: () => playlists.exportPlaylist(playlist.id),
        },
        missingCount > 0 && {
          label: translate('playlists.removeMissing'),
          icon: 'remove-circle-outline',
          onPress: () => playlists.removeMissingItems(playlist.id),
        },
        {
          label: translate('playlists.deleteAction'),
          icon: 'trash-outline',
          isDestructive: true,
          keepsOpen: true,
          onPress: () => setStep('delete'),
        },
      ]}
    />
  );
}
