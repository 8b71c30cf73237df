import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollScreen } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useTranslator } from '../../../components/useTranslator';
import { decodeRouteParam } from '../../../lib/routeParam';
import { DirectoryContent } from '../components/DirectoryContent';
import { PermissionEmptyState } from '../components/PermissionEmptyState';

export function LibraryDirectoryScreen(): ReactNode {
  const { library } = useServices();
  const { translate } = useTranslator();
  const directoryId = decodeRouteParam(useLocalSearchParams<{ id?: string }>().id ?? '');
  const catalog = useStore(library.store, (state) => state.catalog);
  const isGranted = useStore(library.store, (state) => state.permission === 'granted');
  const isLoading = useStore(
    library.store,
    (state) => !state.isRestored || (isGranted && !state.hasScanned),
  );
  const listing = useMemo(() => catalog.getDirectoryListing(directoryId), [catalog, directoryId]);
  const title = translate('navigation.directories');

  if (listing) return <DirectoryContent listing={listing} />;
  if (isLoading) {
    return (
      <Screen title={title} hasBackButton>
        <SkeletonRows />
      </Screen>
    );
  }
  return (
    <ScrollScreen title={title} hasBackButton>
      {isGranted ? (
        <EmptyState
          icon="folder-outline"
          title={translate('directories.goneTitle')}
          message={translate('directories.goneMessage')}
          action={{ label: translate('directories.showAll'), onPress: router.dismissAll }}
        />
      ) : (
        <PermissionEmptyState />
      )}
    </ScrollScreen>
  );
}
