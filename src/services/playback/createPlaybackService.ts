import { createQueueCommands } from './commands/createQueueCommands';
import { createSleepCommands } from './commands/createSleepCommands';
import { createStationCommands } from './commands/createStationCommands';
import { createTransportCommands } from './commands/createTransportCommands';
import { connectPlayerEvents } from './native/connectPlayerEvents';
import { createAudioFocusHandler } from './native/createAudioFocusHandler';
import { createGainController } from './native/createGainController';
import { createPlayerSynchronizer } from './native/createPlayerSynchronizer';
import { createPlaybackPersistence } from './persistence/createPlaybackPersistence';
import type { PlaybackDependencies } from './PlaybackDependencies';
import type { PlaybackService } from './PlaybackService';
import { startStreamRecovery } from './recovery/startStreamRecovery';
import { startTrackRecovery } from './recovery/startTrackRecovery';
import { createNavigator } from './session/createNavigator';
import { createPlaybackStore } from './session/createPlaybackStore';
import { createProgressStore } from './session/createProgressStore';
import { createSession } from './session/createSession';

type Command = (...args: never[]) => void;

/**
 * Commands change the session synchronously. The stores, the stored records, the gain and the
 * native player each follow the session, so they cannot disagree for longer than one native call.
 */
export function createPlaybackService(dependencies: PlaybackDependencies): PlaybackService {
  const { audioPlayer, externalFileSource, library, scheduler, settings } = dependencies;
  const session = createSession(scheduler, library);
  const context = { ...dependencies, session };
  const store = createPlaybackStore(context);
  const progressStore = createProgressStore(context);
  const navigator = createNavigator(context);
  const gain = createGainController(context);
  const synchronizer = createPlayerSynchronizer(context, navigator, gain);
  const persistence = createPlaybackPersistence(context, synchronizer.requestPass);
  const transport = createTransportCommands(context, navigator, gain);
  const focus = createAudioFocusHandler(session, transport.play);
  const deferredCommands: (() => void)[] = [];

  function runUserCommand(command: () => void): void {
    if (!store.getState().isRestored) {
      deferredCommands.push(command);
      return;
    }
    focus.cancelPendingResume();
    command();
  }

  function wrapUserCommands<Commands extends Record<keyof Commands, Command>>(
    commands: Commands,
  ): Commands {
    const entries = Object.entries<Command>(commands).map(([name, command]) => [
      name,
      (...args: never[]) => runUserCommand(() => command(...args)),
    ]);
    return Object.fromEntries(entries) as Commands;
  }

  const commands = wrapUserCommands({
    ...transport,
    ...createQueueCommands(context, navigator),
    ...createStationCommands(context),
  });

  /** Also initializes the native player. After a failure, the next native call tries again. */
  function sendNotificationLabels(): void {
    const { language, translate } = settings.store.getState().translator;
    const labels = { languageTag: language, closeLabel: translate('common.close') };
    audioPlayer.setNotificationLabels(labels).catch(() => undefined);
  }

  async function playExternalFile(uri: string): Promise<void> {
    const track = await library.openExternalFile(uri);
    if (track) commands.playTracks([track.id], { source: { kind: 'external' } });
  }

  startTrackRecovery(context, navigator);
  startStreamRecovery(context, commands.play);
  connectPlayerEvents(context, { transport: commands, focus, synchronizer });
  externalFileSource.addFileListener((uri) => void playExternalFile(uri));

  return {
    ...commands,
    ...createSleepCommands(context, navigator, gain),
    store,
    progressStore,
    playExternalFile,
    getPositionMs: session.getPositionMs,
    addResumeGuard: focus.addResumeGuard,
    async restoreState() {
      await persistence.restoreSession();
      store.setState({ isRestored: true });
      sendNotificationLabels();
      settings.store.subscribe((state, previous) => {
        if (state.translator !== previous.translator) sendNotificationLabels();
      });
      for (const command of deferredCommands.splice(0)) command();
    },
  };
}
