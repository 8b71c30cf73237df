import { useServices } from '../../../components/ServicesContext';

export function useShuffleAll(): () => void {
  const { library, playback } = useServices();
  return () =>
    playback.playTracks(library.store.getState().catalog.getVisibleTrackIds(), {
      source: { kind: 'all' },
      isShuffled: true,
    });
}
