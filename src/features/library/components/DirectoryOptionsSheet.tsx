import { type ReactNode, useState } from 'react';

import { OptionsSheet } from '../../../components/OptionsSheet';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import type { DirectorySummary } from '../../../services/library/LibraryCatalog';
import { TRACK_SORT_ORDERS, type TrackSortOrder } from '../../../services/settings/Settings';
import { AddToPlaylistSheet } from '../../playlists/components/AddToPlaylistSheet';
import { useQueueOptions } from '../../track-options/hooks/useQueueOptions';
import { useDirectoryName } from '../hooks/useDirectoryName';
import { DirectoryArtwork } from './DirectoryArtwork';

const SORT_ORDER_KEYS: Record<TrackSortOrder, TranslationKey> = {
  trackOrder: 'directories.sortTrackOrder',
  fileName: 'directories.sortFileName',
  title: 'directories.sortTitle',
  newest: 'directories.sortNewest',
};

interface DirectoryOptionsSheetProps {
  directory: DirectorySummary;
  /** Offers sorting; set for the open directory when it holds tracks. */
  sortOrder?: TrackSortOrder;
  onHide?: () => void;
  onClose: () => void;
}

export function DirectoryOptionsSheet(props: DirectoryOptionsSheetProps): ReactNode {
  const { directory, sortOrder, onHide, onClose } = props;
  const { library, notices } = useServices();
  const { translate } = useTranslator();
  const name = useDirectoryName(directory);
  const [page, setPage] = useState<'options' | 'playlists' | 'sort'>('options');
  const getTrackIds = (): string[] =>
    library.store.getState().catalog.getDirectoryTrackIds(directory.id);
  const queueOptions = useQueueOptions(getTrackIds, () => setPage('playlists'));

  function hideDirectory(): void {
    onHide?.();
    library.setDirectoryHidden(directory.id, true);
    notices.showNotice({
      messageKey: 'directories.hiddenNotice',
      params: { name },
      action: {
        labelKey: 'common.undo',
        onPress: () => library.setDirectoryHidden(directory.id, false),
      },
    });
  }

  if (page === 'playlists')
    return <AddToPlaylistSheet trackIds={getTrackIds()} onClose={onClose} />;
  if (page === 'sort') {
    return (
      <OptionsSheet
        key="sort"
        title={translate('directories.sortBy')}
        onClose={onClose}
        options={TRACK_SORT_ORDERS.map((order) => ({
          label: translate(SORT_ORDER_KEYS[order]),
          isSelected: order === sortOrder,
          onPress: () => library.setTrackSortOrder(directory.id, order),
        }))}
      />
    );
  }
  return (
    <OptionsSheet
      title={name}
      subtitle={translate('common.trackCount', { count: directory.trackCount })}
      leading={<DirectoryArtwork directory={directory} />}
      onClose={onClose}
      options={[
        ...queueOptions,
        sortOrder !== undefined && {
          label: translate('directories.sortBy'),
          value: translate(SORT_ORDER_KEYS[sortOrder]),
          icon: 'swap-vertical-outline',
          hasChevron: true,
          keepsOpen: true,
          onPress: () => setPage('sort'),
        },
        directory.id !== directory.volumeId && {
          label: translate('directories.hide'),
          icon: 'eye-off-outline',
          onPress: hideDirectory,
        },
      ]}
    />
  );
}
