import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useServices } from '../../../components/ServicesContext';
import type { TrackList } from '../../../components/useTrackList';
import { useTranslator } from '../../../components/useTranslator';
import { PLAYLIST_ERROR_MESSAGES } from '../../../services/playlists/playlistErrorMessages';
import type { PlaylistError } from '../../../services/playlists/PlaylistService';
import { createStyles } from '../../../theme/createStyles';

/** The keys of `trackList` are track ids. They are added in the order of selection. */
export function PickerSubmitBar(props: { playlistId: string; trackList: TrackList }): ReactNode {
  const styles = useStyles();
  const { playlists } = useServices();
  const { translate } = useTranslator();
  const selectedKeys = useStore(props.trackList, (state) => state.selectedKeys);
  const [error, setError] = useState<PlaylistError>();
  const count = selectedKeys?.size ?? 0;

  async function addSelectedTracks(): Promise<void> {
    const result = await playlists.addTracks(props.playlistId, [...(selectedKeys ?? [])]);
    if (result.error) return setError(result.error);
    // The screen stays pressable while it slides out.
    props.trackList.setState({ selectedKeys: new Set() });
    router.back();
  }

  return (
    <View style={styles.bar}>
      {error && (
        <Banner isError icon="alert-circle" title={translate(...PLAYLIST_ERROR_MESSAGES[error])} />
      )}
      <Button
        variant="primary"
        label={
          count > 0
            ? translate('playlists.addTrackCount', { count })
            : translate('playlists.selectTracks')
        }
        disabled={count === 0}
        onPress={addSelectedTracks}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
