import TrackPlayer from 'react-native-track-player';

import type { AudioPlayer } from '../AudioPlayer';

/** Registers the headless task that runs when a media key or the widget starts the process. */
export function registerPlaybackService(audioPlayer: AudioPlayer): void {
  TrackPlayer.registerPlaybackService(() => () => audioPlayer.initialize());
}
