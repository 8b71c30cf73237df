import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatClockDuration } from '../lib/formatClockDuration';
import { joinDetails } from '../lib/joinDetails';
import { getDisplayTitle } from '../services/library/getDisplayTitle';
import { getVolumeName } from '../services/library/getVolumeName';
import type { PlaybackState } from '../services/playback/PlaybackService';
import { Artwork } from './Artwork';
import { ListRow } from './list/ListRow';
import { useServices } from './ServicesContext';
import { useSetting } from './useSetting';
import { useTrack } from './useTrack';
import { toggleSelectedKey, type TrackList } from './useTrackList';
import { useTranslator } from './useTranslator';

interface TrackRowProps {
  trackList: TrackList;
  entryKey: string;
  trackId: string;
  /** In the Queue, marks the row by queue item and not by track. */
  queueItemId?: number;
  /** Shows the track number in place of the artwork. */
  isNumbered?: boolean;
  hasDuration?: boolean;
  onPress: (entryKey: string) => void;
}

function isRowCurrent({ nowPlaying }: PlaybackState, props: TrackRowProps): boolean {
  if (props.queueItemId !== undefined) return nowPlaying?.itemId === props.queueItemId;
  return nowPlaying?.kind === 'track' && nowPlaying.track.id === props.trackId;
}

/** Each row selects its own state, so that a track change re-renders two rows. */
export const TrackRow = memo(function TrackRow(props: TrackRowProps): ReactNode {
  const { trackList, entryKey, trackId, isNumbered, hasDuration, onPress } = props;
  const { library, playback } = useServices();
  const { translate, formatSpokenDuration } = useTranslator();
  const track = useTrack(trackId);
  const title = getDisplayTitle(track, useSetting('showFileNames'));
  const isSelected = useStore(trackList, (state) => state.selectedKeys?.has(entryKey));
  const isCurrent = useStore(playback.store, (state) => isRowCurrent(state, props));
  const isPlaying = useStore(playback.store, (state) => isCurrent && state.status === 'playing');

  const description = track.isMissing
    ? translate('options.missingOnVolume', {
        volume: getVolumeName(track.volumeId, library.store.getState().volumes, translate),
      })
    : (track.artist ?? translate('options.unknownArtist'));
  const showsDuration = hasDuration && !track.isMissing && track.durationMs > 0;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(description, showsDuration && formatClockDuration(track.durationMs))}
      accessibilityHint={showsDuration ? formatSpokenDuration(track.durationMs) : undefined}
      ordinal={isNumbered ? track.trackNo : undefined}
      leading={!isNumbered && <Artwork track={track} />}
      isCurrent={isCurrent}
      isPlaying={isPlaying}
      isDimmed={track.isMissing}
      isSelected={isSelected}
      onPress={() =>
        isSelected === undefined ? onPress(entryKey) : toggleSelectedKey(trackList, entryKey)
      }
      onOpenOptions={(listActions) =>
        trackList.setState({ optionsTarget: { key: entryKey, trackId, listActions } })
      }
    />
  );
});
