import { type ReactNode, useState } from 'react';

import { Artwork } from '../../../components/Artwork';
import { OptionsSheet, type SheetOption } from '../../../components/OptionsSheet';
import { useServices } from '../../../components/ServicesContext';
import { useSetting } from '../../../components/useSetting';
import { useTrack } from '../../../components/useTrack';
import { useTranslator } from '../../../components/useTranslator';
import { joinDetails } from '../../../lib/joinDetails';
import { getDisplayTitle } from '../../../services/library/getDisplayTitle';
import { getParentPath, isExternalTrackId } from '../../../services/library/libraryIds';
import { useOpenDirectory } from '../../navigation/hooks/useOpenDirectory';
import { AddToPlaylistSheet } from '../../playlists/components/AddToPlaylistSheet';
import { useQueueOptions } from '../hooks/useQueueOptions';
import { TrackDetailsSheet } from './TrackDetailsSheet';

interface TrackOptionsSheetProps {
  trackId: string;
  extraOptions: readonly SheetOption[];
  /** Starts multi-select. Absent where the track is not in a list. */
  onSelect?: () => void;
  onClose: () => void;
}

export function TrackOptionsSheet(props: TrackOptionsSheetProps): ReactNode {
  const { trackId, extraOptions, onSelect, onClose } = props;
  const { library, ringtone } = useServices();
  const { translate } = useTranslator();
  const openDirectory = useOpenDirectory();
  const track = useTrack(trackId);
  const title = getDisplayTitle(track, useSetting('showFileNames'));
  const [page, setPage] = useState<'options' | 'playlists' | 'details'>('options');
  const queueOptions = useQueueOptions(
    () => [trackId],
    () => setPage('playlists'),
  );

  if (page === 'playlists') return <AddToPlaylistSheet trackIds={[trackId]} onClose={onClose} />;
  if (page === 'details') return <TrackDetailsSheet track={track} onClose={onClose} />;

  const isInLibrary = !isExternalTrackId(trackId);
  const directoryId = getParentPath(trackId);
  const isDirectoryVisible = library.store.getState().catalog.getDirectoryListing(directoryId);
  return (
    <OptionsSheet
      title={title}
      subtitle={joinDetails(track.artist, track.album)}
      leading={<Artwork track={track} />}
      onClose={onClose}
      options={[
        ...(isInLibrary ? queueOptions : []),
        isInLibrary &&
          !track.isMissing && {
            label: translate('options.setRingtone'),
            icon: 'notifications-outline',
            onPress: () => ringtone.setRingtone(trackId),
          },
        isDirectoryVisible !== undefined && {
          label: translate('options.goToDirectory'),
          icon: 'folder-open-outline',
          onPress: () => openDirectory(directoryId),
        },
        {
          label: translate('options.details'),
          icon: 'information-circle-outline',
          hasChevron: true,
          keepsOpen: true,
          onPress: () => setPage('details'),
        },
        onSelect !== undefined && {
          label: translate('options.select'),
          icon: 'checkmark-circle-outline',
          onPress: onSelect,
        },
        ...extraOptions,
      ]}
    />
  );
}
