import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  type PlayerOptions,
} from 'react-native-track-player';

import type { NotificationLabels } from '../AudioPlayer';

/** ExoPlayer's WAKE_MODE_NETWORK, which holds the CPU and Wi-Fi locks during playback. */
const WAKE_MODE_NETWORK = 2;

export function setUpTrackPlayer(): Promise<void> {
  const options: PlayerOptions & { androidWakeMode: number } = {
    autoHandleInterruptions: false,
    androidWakeMode: WAKE_MODE_NETWORK,
  };
  return TrackPlayer.setupPlayer(options);
}

/** Sends every option, because `updateOptions` resets those that it is not given. */
export function updateTrackPlayerOptions(labels?: NotificationLabels): Promise<void> {
  const android = {
    appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
    notificationLanguage: labels?.languageTag,
    closeLabel: labels?.closeLabel,
  };
  return TrackPlayer.updateOptions({
    android,
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.Stop,
      Capability.SeekTo,
      Capability.SkipToNext,
      Capability.SkipToPrevious,
    ],
  });
}
