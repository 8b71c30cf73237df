import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { VirtualList } from '../../../components/list/VirtualList';
import { Screen, ScrollScreen } from '../../../components/Screen';
import { useServices } from '../../../components/ServicesContext';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useTranslator } from '../../../components/useTranslator';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import { useOpenDirectory } from '../../navigation/hooks/useOpenDirectory';
import { SearchButton } from '../../search/components/SearchButton';
import { DirectoryOptionsSheet } from '../components/DirectoryOptionsSheet';
import { DirectoryRow } from '../components/DirectoryRow';
import { LibraryRootHeader } from '../components/LibraryRootHeader';
import { PermissionEmptyState } from '../components/PermissionEmptyState';
import { useRescan } from '../hooks/useRescan';

const getDirectoryId = (directory: DirectorySummary): string => directory.id;
const getDirectoryInitial = (directory: DirectorySummary): string =>
  [...directory.name][0]?.toUpperCase() ?? '';

export function LibraryRootScreen(): ReactNode {
  const { library } = useServices();
  const { translate } = useTranslator();
  const isDenied = useStore(
    library.store,
    (state) => state.isRestored && state.permission !== 'granted',
  );
  const hasScanned = useStore(library.store, (state) => state.hasScanned);
  const catalog = useStore(library.store, (state) => state.catalog);
  const directories = useMemo(() => catalog.getTopDirectories(), [catalog]);
  const openDirectory = useOpenDirectory();
  const [optionsTarget, setOptionsTarget] = useState<DirectorySummary>();
  const rescanAction = { label: translate('directories.rescan'), onPress: useRescan() };
  const title = translate('navigation.directories');

  const renderDirectory = useCallback(
    (directory: DirectorySummary): ReactElement => (
      <DirectoryRow
        directory={directory}
        onPress={openDirectory}
        onOpenOptions={setOptionsTarget}
      />
    ),
    [openDirectory],
  );

  if (isDenied) {
    return (
      <ScrollScreen title={title}>
        <PermissionEmptyState />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      title={title}
      actions={
        <>
          <SearchButton />
          <IconButton icon="refresh-outline" {...rescanAction} />
        </>
      }
    >
      <VirtualList
        items={directories}
        getItemKey={getDirectoryId}
        getScrollLabel={getDirectoryInitial}
        renderItem={renderDirectory}
        header={<LibraryRootHeader hasTracks={directories.length > 0} />}
        empty={
          hasScanned ? (
            <EmptyState
              icon="musical-notes-outline"
              title={translate('directories.emptyTitle')}
              message={translate('directories.emptyMessage')}
              action={rescanAction}
            />
          ) : (
            <SkeletonRows />
          )
        }
      />
      {optionsTarget && (
        <DirectoryOptionsSheet
          directory={optionsTarget}
          onClose={() => setOptionsTarget(undefined)}
        />
      )}
    </Screen>
  );
}
