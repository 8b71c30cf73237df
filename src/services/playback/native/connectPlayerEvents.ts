import type { RemoteCommand } from '../../../platform/AudioPlayer';
import type { PlaybackContext } from '../PlaybackDependencies';
import type { TransportCommands } from '../PlaybackService';
import type { AudioFocusHandler } from './createAudioFocusHandler';
import type { PlayerSynchronizer } from './createPlayerSynchronizer';

const MAX_STREAM_TITLE_LENGTH = 500;

interface Receivers {
  transport: TransportCommands;
  focus: AudioFocusHandler;
  synchronizer: PlayerSynchronizer;
}

export function connectPlayerEvents(
  { session, audioPlayer }: PlaybackContext,
  { transport, focus, synchronizer }: Receivers,
): void {
  const remoteCommands: Record<RemoteCommand, () => void> = {
    play: transport.play,
    pause: transport.pause,
    togglePlayback: transport.togglePlayback,
    next: transport.skipToNext,
    previous: transport.skipToPrevious,
    close: transport.closePlayer,
  };

  function applyStreamTitle(title: string): void {
    const { stationQueue, loadState } = session.getState();
    // Until the station has loaded, a title comes from the previous one.
    if (!stationQueue || loadState !== 'loaded') return;
    const streamTitle = title.slice(0, MAX_STREAM_TITLE_LENGTH).trim() || undefined;
    session.updateState({ streamTitle });
  }

  audioPlayer.addEventListener((event) => {
    switch (event.type) {
      case 'statusChanged':
        return synchronizer.requestPass();
      case 'remoteCommand':
        return remoteCommands[event.command]();
      case 'remoteSeek':
        return transport.seekTo(event.positionMs);
      case 'focusChanged':
        return focus.handleFocusChange(event.change);
      case 'outputDisconnected':
        return transport.pause();
      case 'streamTitle':
        return applyStreamTitle(event.title);
    }
  });
}
