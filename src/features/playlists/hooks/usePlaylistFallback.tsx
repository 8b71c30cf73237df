import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useTranslator } from '../../../components/useTranslator';
import { PermissionEmptyState } from '../../library/components/PermissionEmptyState';

/** Returns what a screen shows in place of playlists, or null when it can show them. */
export function usePlaylistFallback(): ReactElement | null {
  const { library, playlists } = useServices();
  const { translate } = useTranslator();
  const status = useStore(playlists.store, (state) => state.status);
  const isGranted = useStore(library.store, (state) => state.permission === 'granted');

  if (status === 'loading') return <SkeletonRows />;
  if (status === 'ready' && isGranted) return null;
  return (
    <ScrollContent>
      {status === 'unavailable' ? (
        <EmptyState
          isError
          icon="alert-circle-outline"
          title={translate('playlists.unavailableTitle')}
          message={translate('playlists.unavailableMessage')}
        />
      ) : (
        <PermissionEmptyState />
      )}
    </ScrollContent>
  );
}
