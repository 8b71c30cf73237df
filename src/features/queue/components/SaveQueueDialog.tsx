import { type ReactNode, useMemo } from 'react';

import { useTranslator } from '../../../components/useTranslator';
import { isExternalTrackId } from '../../../services/library/libraryIds';
import { usePlayback } from '../../player/hooks/usePlayback';
import { CreatePlaylistDialog } from '../../playlists/components/CreatePlaylistDialog';

export function SaveQueueDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { translate } = useTranslator();
  const items = usePlayback('items');
  const trackIds = useMemo(
    () =>
      items.flatMap((item) =>
        item.kind === 'track' && !isExternalTrackId(item.trackId) ? [item.trackId] : [],
      ),
    [items],
  );
  return (
    <CreatePlaylistDialog
      title={translate('queue.saveAsPlaylist')}
      note={trackIds.length < items.length ? translate('queue.leftOutNote') : undefined}
      trackIds={trackIds}
      onClose={onClose}
    />
  );
}
