import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Playlist } from '../../../services/playlists/Playlist';
import { usePlaylistFallback } from '../hooks/usePlaylistFallback';

/** Renders the playlist that the route's `playlistId` names, or the reason why it cannot. */
export function PlaylistRoute(props: { children: (playlist: Playlist) => ReactNode }): ReactNode {
  const { translate } = useTranslator();
  const { playlistId } = useLocalSearchParams<{ playlistId?: string }>();
  const playlist = useStore(useServices().playlists.store, (state) =>
    state.playlists.find(({ id }) => id === playlistId),
  );
  const fallback = usePlaylistFallback();

  if (playlist && !fallback) return props.children(playlist);
  return (
    <Screen title={translate('navigation.playlists')} hasBackButton>
      {fallback ?? (
        <ScrollContent>
          <EmptyState
            icon="albums-outline"
            title={translate('playlists.notFoundTitle')}
            message={translate('playlists.notFoundMessage')}
            action={{ label: translate('playlists.showAll'), onPress: router.dismissAll }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
