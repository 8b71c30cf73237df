import { useStore } from 'zustand';

import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';
import { getVolumeName } from '../../../services/library/getVolumeName';
import type { QueueSource } from '../../../services/playback/PlaybackService';
import { getRadioSourceLabelKey } from '../../radio/radioTabLabels';

/** Looks the name up where it can, so that it follows a rename and a change of language. */
export function useSourceName(source: QueueSource | null): string | undefined {
  const { library, playlists } = useServices();
  const { translate } = useTranslator();
  const volumes = useStore(library.store, (state) => state.volumes);
  const playlistName = useStore(
    playlists.store,
    (state) => state.playlists.find(({ id }) => id === source?.id)?.name,
  );

  if (source?.kind === 'radio') return translate(getRadioSourceLabelKey(source));
  if (source?.kind === 'playlist') return playlistName ?? source.name;
  const volume = volumes.find(({ id }) => id === source?.id);
  return volume ? getVolumeName(volume.id, volumes, translate) : source?.name;
}
