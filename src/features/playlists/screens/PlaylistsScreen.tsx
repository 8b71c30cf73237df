import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { VirtualList } from '../../../components/list/VirtualList';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { Playlist } from '../../../services/playlists/Playlist';
import { useTheme } from '../../../theme/useTheme';
import { openPlaylist } from '../../navigation/routes';
import { SearchButton } from '../../search/components/SearchButton';
import { CARD_ARTWORK_SIZE, CardRow } from '../components/CardRow';
import { CreatePlaylistDialog } from '../components/CreatePlaylistDialog';
import { PlaylistCard } from '../components/PlaylistCard';
import { PlaylistOptionsSheet } from '../components/PlaylistOptionsSheet';
import { usePlaylistFallback } from '../hooks/usePlaylistFallback';
import { usePlaylistImport } from '../hooks/usePlaylistImport';

const getPlaylistId = (playlist: Playlist): string => playlist.id;
const getPlaylistName = (playlist: Playlist): string => playlist.name;

export function PlaylistsScreen(): ReactNode {
  const { radius, spacing } = useTheme();
  const { translate } = useTranslator();
  const playlists = useStore(useServices().playlists.store, (state) => state.playlists);
  const fallback = usePlaylistFallback();
  const { isImporting, startImport } = usePlaylistImport();
  const [isCreating, setCreating] = useState(false);
  const [optionsId, setOptionsId] = useState<string>();
  const renderCard = useCallback(
    (playlist: Playlist) => <PlaylistCard playlist={playlist} onOpenOptions={setOptionsId} />,
    [],
  );

  const title = translate('navigation.playlists');
  if (fallback) return <Screen title={title}>{fallback}</Screen>;

  const optionsTarget = playlists.find(({ id }) => id === optionsId);
  const createAction = {
    label: translate('playlists.newPlaylist'),
    onPress: () => setCreating(true),
  };
  const importLabel = translate(isImporting ? 'playlists.importing' : 'playlists.importAction');
  const renderTile = (icon: IconName): ReactElement => (
    <IconTile icon={icon} size={CARD_ARTWORK_SIZE} style={{ borderRadius: radius.tile }} />
  );

  return (
    <Screen
      title={title}
      actions={
        <>
          <SearchButton />
          <IconButton icon="add" {...createAction} />
        </>
      }
    >
      {playlists.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="albums-outline"
            title={translate('playlists.emptyTitle')}
            message={translate('playlists.emptyMessage')}
            action={{ icon: 'add', ...createAction }}
          >
            <Button variant="text" label={importLabel} onPress={startImport} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <VirtualList
          items={playlists}
          getItemKey={getPlaylistId}
          getScrollLabel={getPlaylistName}
          renderItem={renderCard}
          footer={
            <View style={{ paddingBottom: spacing.lg }}>
              <CardRow
                isAction
                title={createAction.label}
                subtitle={translate('playlists.newPlaylistHint')}
                leading={renderTile('add')}
                onPress={createAction.onPress}
              />
              <CardRow
                isAction
                title={importLabel}
                subtitle={translate('playlists.importHint')}
                leading={renderTile('document-text-outline')}
                onPress={startImport}
              />
            </View>
          }
        />
      )}
      {isCreating && (
        <CreatePlaylistDialog
          onCreated={(playlist) => openPlaylist(playlist.id)}
          onClose={() => setCreating(false)}
        />
      )}
      {optionsTarget && (
        <PlaylistOptionsSheet playlist={optionsTarget} onClose={() => setOptionsId(undefined)} />
      )}
    </Screen>
  );
}
