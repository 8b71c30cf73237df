import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/list/ListRow';
import { useServices } from '../../../components/ServicesContext';
import { Sheet } from '../../../components/Sheet';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import type { Playlist } from '../../../services/playlists/Playlist';
import { PLAYLIST_ERROR_MESSAGES } from '../../../services/playlists/playlistErrorMessages';
import type { PlaylistError } from '../../../services/playlists/PlaylistService';
import { createStyles } from '../../../theme/createStyles';
import { CreatePlaylistDialog } from './CreatePlaylistDialog';
import { PlaylistArtwork } from './PlaylistArtwork';

interface AddToPlaylistSheetProps {
  trackIds: readonly string[];
  /** The playlist that the tracks come from, which is not offered. */
  sourcePlaylistId?: string;
  /** Called before `onClose`, unless the user cancels. */
  onAdded?: () => void;
  onClose: () => void;
}

/** The sheet mounts all of its rows, so it starts with the most recently changed playlists. */
const PAGE_LENGTH = 20;

export function AddToPlaylistSheet(props: AddToPlaylistSheetProps): ReactNode {
  const { trackIds, sourcePlaylistId, onAdded, onClose } = props;
  const styles = useStyles();
  const { playlists } = useServices();
  const { translate } = useTranslator();
  const allPlaylists = useStore(playlists.store, (state) => state.playlists);
  const [isCreating, setCreating] = useState(false);
  const [shownCount, setShownCount] = useState(PAGE_LENGTH);
  const [error, setError] = useState<PlaylistError>();
  // The sheet stays pressable until the command resolves, so a double tap would add twice.
  const isAdding = useRef(false);

  if (isCreating)
    return <CreatePlaylistDialog trackIds={trackIds} onCreated={onAdded} onClose={onClose} />;

  const targets = allPlaylists.filter(({ id }) => id !== sourcePlaylistId);
  const shownPlaylists = targets
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
    .slice(0, shownCount);

  function describePlaylist({ items }: Playlist): string {
    const hasTrack = trackIds.length === 1 && items.some((item) => item.trackId === trackIds[0]);
    return joinDetails(
      translate('common.trackCount', { count: items.length }),
      hasTrack && translate('playlists.alreadyAdded'),
    );
  }

  async function addTracks(playlistId: string): Promise<void> {
    if (isAdding.current) return;
    isAdding.current = true;
    const result = await playlists.addTracks(playlistId, trackIds);
    if (result.error) {
      isAdding.current = false;
      return setError(result.error);
    }
    onAdded?.();
    onClose();
  }

  return (
    <Sheet title={translate('options.addToPlaylist')} onClose={onClose}>
      {error && (
        <View style={styles.inset}>
          <Banner
            isError
            icon="alert-circle"
            title={translate(...PLAYLIST_ERROR_MESSAGES[error])}
          />
        </View>
      )}
      <ListRow
        title={translate('playlists.newPlaylist')}
        leading={<IconTile icon="add" />}
        onPress={() => setCreating(true)}
      />
      {shownPlaylists.map((playlist) => (
        <ListRow
          key={playlist.id}
          title={playlist.name}
          subtitle={describePlaylist(playlist)}
          leading={<PlaylistArtwork playlist={playlist} />}
          onPress={() => addTracks(playlist.id)}
        />
      ))}
      {targets.length > shownCount && (
        <Button
          label={translate('playlists.showMore')}
          style={styles.inset}
          onPress={() => setShownCount(shownCount + PAGE_LENGTH)}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inset: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
}));
