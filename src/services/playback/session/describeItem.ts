import { getDisplayTitle } from '../../library/getDisplayTitle';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { NowPlaying } from '../PlaybackService';
import type { QueueItem } from '../queue/Queue';
import { selectCurrentItem } from './SessionState';

export function describeItem(context: PlaybackContext, item: QueueItem): NowPlaying {
  const { session, library, settings } = context;
  const state = session.getState();
  if (item.kind === 'station') {
    return {
      kind: 'station',
      itemId: item.id,
      station: item.station,
      title: item.station.name,
      artist: state.streamTitle,
      streamTitle: state.streamTitle,
      durationMs: 0,
      isMissing: false,
    };
  }
  const track = library.getTrack(item.trackId);
  return {
    kind: 'track',
    itemId: item.id,
    track,
    title: getDisplayTitle(track, settings.store.getState().settings.showFileNames),
    artist: track.artist,
    album: track.album,
    durationMs: item === selectCurrentItem(state) ? session.getDurationMs() : track.durationMs,
    isMissing: track.isMissing,
  };
}
