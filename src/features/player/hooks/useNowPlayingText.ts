import { useTranslator } from '../../../components/useTranslator';
import type { TranslationKey } from '../../../i18n/TranslationKey';
import { joinDetails } from '../../../lib/joinDetails';
import type { NowPlaying, PlaybackStatus } from '../../../services/playback/PlaybackService';
import { formatStationDescription } from '../../../services/radio/formatStationDescription';
import { usePlayback } from './usePlayback';

export const STREAM_STATUS_KEYS: Record<PlaybackStatus, TranslationKey> = {
  loading: 'player.connecting',
  playing: 'player.live',
  paused: 'player.paused',
  reconnecting: 'player.reconnecting',
  unreachable: 'player.unreachable',
};

interface NowPlayingText {
  title: string;
  subtitle: string;
  /** For the mini player, which has no other room for a stream's status. */
  shortSubtitle: string;
}

export function useNowPlayingText(nowPlaying: NowPlaying): NowPlayingText {
  const translator = useTranslator();
  const { translate } = translator;
  const status = usePlayback('status');

  if (nowPlaying.kind === 'station') {
    const { station, streamTitle } = nowPlaying;
    const statusText = translate(STREAM_STATUS_KEYS[status]);
    return {
      title: streamTitle ?? station.name,
      subtitle: streamTitle ? station.name : formatStationDescription(station, translator),
      shortSubtitle: joinDetails(statusText, streamTitle && station.name),
    };
  }
  const missingText = nowPlaying.isMissing && translate('player.missing');
  const artist = nowPlaying.artist ?? translate('options.unknownArtist');
  return {
    title: nowPlaying.title,
    subtitle: joinDetails(missingText, artist, nowPlaying.album),
    shortSubtitle: joinDetails(missingText, artist),
  };
}
