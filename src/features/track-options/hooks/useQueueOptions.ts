import type { SheetOption } from '../../../components/OptionsSheet';
import { useServices } from '../../../components/ServicesContext';
import { useTranslator } from '../../../components/useTranslator';

/** The options that a track, a directory and a selection share. */
export function useQueueOptions(
  getTrackIds: () => readonly string[],
  onAddToPlaylist: () => void,
): SheetOption[] {
  const { playback } = useServices();
  const { translate } = useTranslator();
  return [
    {
      label: translate('options.playNext'),
      icon: 'play-forward-outline',
      onPress: () => playback.insertTracksNext(getTrackIds()),
    },
    {
      label: translate('options.addToQueue'),
      icon: 'list-outline',
      onPress: () => playback.appendTracks(getTrackIds()),
    },
    {
      label: translate('options.addToPlaylist'),
      icon: 'add-circle-outline',
      hasChevron: true,
      keepsOpen: true,
      onPress: onAddToPlaylist,
    },
  ];
}
