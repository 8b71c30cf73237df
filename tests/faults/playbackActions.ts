import { FAKE_PAIRED_DEVICES } from '../../dev/fakes/createFakeBluetoothSerial';
import {
  createStation,
  EXTERNAL_URI,
  getTrackId,
  SOURCE,
  TRACK_DURATION_MS,
} from '../../src/services/playback/testing/startPlayback';
import { getPlaylist, restartProcess, STATION_NAMES, TITLES } from './playbackWorld';

const MP3_FRAME_HEADER = Uint8Array.of(0xff, 0xfb, 0x90, 0x00);

const pickValue = (values, seed) => values[seed % values.length];
const pickTrackId = (seed) => getTrackId(pickValue(TITLES, seed));
const pickTrackIds = (seed) => TITLES.filter((_, index) => seed & (1 << index)).map(getTrackId);
const pickItemId = (app, seed) => pickValue(app.getState().items, seed)?.id ?? -1;
const pickStation = (seed) => createStation(pickValue(STATION_NAMES, seed));
const pickFault = (seed) => pickValue(['error', 'stall', null, null], seed >> 4);

/** Sends a transport command from the screen or keyboard, a media key (as the widget does) or the board. */
function sendCommand({ playback, player, platform }, seed, [method, remoteCommand, boardLine]) {
  const canUseBoard = boardLine && platform.bluetoothSerial.getConnectedAddress();
  if (seed % 3 === 0) playback[method]();
  else if (seed % 3 === 1 && canUseBoard) platform.bluetoothSerial.emitData(`${boardLine}\n`);
  else player.pressRemoteButton(remoteCommand);
}

function askToPlay(action) {
  return (world, seed) => {
    world.model.mayPlay = true;
    return action(world, seed);
  };
}

function askToPause(action) {
  return (world, seed) => {
    action(world, seed);
    Object.assign(world.model, { mayPlay: false, mayResumeAfterCall: false });
  };
}

function editQueue(action) {
  return (world, seed) => {
    world.model.queueItemIds = undefined;
    return action(world, seed);
  };
}

function skipItem(commandNames) {
  return ({ app, model }, seed) => {
    if (app.getState().status === 'unreachable') model.mayPlay = true;
    model.mayResumeAfterCall = false;
    sendCommand(app, seed, commandNames);
  };
}

const USER_ACTIONS = {
  play: askToPlay(({ app }, seed) => sendCommand(app, seed, ['play', 'play', 'CMD:PLAY'])),
  pause: askToPause(({ app }, seed) => sendCommand(app, seed, ['pause', 'pause', 'CMD:PAUSE'])),
  close: askToPause(({ app }, seed) => sendCommand(app, seed, ['closePlayer', 'close'])),
  toggle({ app, model }, seed) {
    model.mayPlay = !app.getState().isPlayIntended;
    sendCommand(app, seed, ['togglePlayback', 'togglePlayback']);
  },
  next: skipItem(['skipToNext', 'next', 'CMD:NEXT']),
  previous: skipItem(['skipToPrevious', 'previous', 'CMD:PREV']),
  seek: ({ app }, seed) => app.player.seekRemotely(seed * 7),
  seekNearEnd: ({ app }, seed) => app.playback.seekTo(TRACK_DURATION_MS - (seed % 2000)),
  seekFromKeyboard: ({ app }, seed) => app.playback.seekBy(seed % 2 === 0 ? 5000 : -5000),
  stepVolumeFromKeyboard: ({ app }, seed) => app.volume.stepVolume(seed % 2 === 0 ? 1 : -1),
  shuffleFromKeyboard: editQueue(({ app }) => app.playback.toggleShuffle()),
  cycleRepeat: ({ app }) => app.playback.cycleRepeatMode(),
  playItem: askToPlay(({ app }, seed) => app.playback.playItem(pickItemId(app, seed))),
  playTracks: askToPlay(
    editQueue(({ app }, seed) => app.playback.playTracks(pickTrackIds(seed), { source: SOURCE })),
  ),
  playStations: askToPlay(
    editQueue(({ app }, seed) =>
      app.playback.playStations(STATION_NAMES.map(createStation), seed % 3, { kind: 'radio' }),
    ),
  ),
  returnToMusic: askToPlay(editQueue(({ app }) => app.playback.returnToMusic())),
  openFile: askToPlay(editQueue(({ app }) => app.playback.playExternalFile(EXTERNAL_URI))),
  undo: askToPlay(editQueue(({ app }) => app.getNotice()?.action?.onPress())),
  playNext: editQueue(({ app }, seed) => app.playback.insertTracksNext([pickTrackId(seed)])),
  append: editQueue(({ app }, seed) => app.playback.appendTracks(pickTrackIds(seed))),
  move: editQueue(({ app }, seed) => app.playback.moveItem(seed % 5, (seed >> 4) % 5)),
  remove: editQueue(({ app }, seed) => app.playback.removeItems([pickItemId(app, seed)])),
  clear: editQueue(({ app }) => app.playback.clearQueue()),
  shuffleFromWidget: editQueue(({ app }) => app.platform.homeWidget.pressShuffle()),
  deleteStation: editQueue(({ app }, seed) => app.playback.removeStation(pickStation(seed).id)),
  async addToPlaylist({ app, model }, seed) {
    model.playlistTrackIds = [...model.playlistTrackIds, pickTrackId(seed)];
    await app.playlists.addTracks(getPlaylist(app).id, [pickTrackId(seed)]);
  },
  sleepInOneMinute: ({ app }) => void app.sleepTimer.startForMinutes(1),
  sleepAtTrackEnd: ({ app }) => void app.sleepTimer.startForTrackEnd(),
  cancelSleep: ({ app }) => void app.sleepTimer.cancelTimer(),
  showFileNames: ({ app }, seed) =>
    void app.settings.updateSettings({ showFileNames: seed % 4 === 1 }),
  connectBoard: ({ app }) => void app.board.connectBoard(FAKE_PAIRED_DEVICES.hc05),
};

const SYSTEM_ACTIONS = {
  startCall({ app, model }) {
    model.mayResumeAfterCall ||= app.getState().isPlayIntended;
    model.mayPlay = false;
    app.player.changeFocus('transientLoss');
  },
  endCall({ app, model }) {
    model.mayPlay ||= model.mayResumeAfterCall;
    model.mayResumeAfterCall = false;
    app.player.changeFocus('gain');
  },
  loseFocus: askToPause(({ app }) => app.player.changeFocus('permanentLoss')),
  unplugHeadset: askToPause(({ app }) => app.player.unplugHeadset()),
  unmount: ({ app }, seed) => app.mediaLibrary.unmountVolume(pickValue(['sd', 'usb'], seed)),
  mount: ({ app }) => ['sd', 'usb'].forEach(app.mediaLibrary.mountVolume),
  rescan: ({ app }) => void app.library.rescanLibrary(),
  stallCopy: (world) =>
    void world.stallReleases.push(world.app.mediaLibrary.stallOperation('copy')),
  finishCopy: (world) => world.stallReleases.splice(0).forEach((release) => release()),
  async damageFile({ app }, seed) {
    const uri = await app.library.getSourceUri(pickTrackId(seed));
    if (uri) app.player.setUriFault(uri, seed & 16 ? 'error' : null);
  },
  breakStream: ({ app }, seed) => app.player.setUriFault(pickStation(seed).id, pickFault(seed)),
  stallProbe: ({ app }, seed) =>
    app.platform.httpClient.setResponse(
      pickStation(seed).id,
      seed & 48 ? { body: MP3_FRAME_HEADER } : { failure: 'stall' },
    ),
  failActiveItem: ({ app }) => app.player.interruptActiveItem('error'),
  streamTitle: ({ app }, seed) => app.player.emitStreamTitle(`Song ${seed}`),
  changeNetwork: ({ app }, seed) =>
    app.platform.networkMonitor.setState({ isOnline: seed % 2 === 0 }),
  changeForeground: ({ app }, seed) => app.platform.appLifecycle.setForeground(seed % 2 === 0),
  rejectNativeCall: ({ app }) => app.player.failNextCalls(1),
  failWrites({ app, model }, seed) {
    model.hasWriteFailed ||= seed % 3 === 0;
    app.platform.keyValueStore.setWritesFailing(seed % 3 === 0);
  },
  restart: restartProcess,
};

export const ACTIONS = { ...USER_ACTIONS, ...SYSTEM_ACTIONS };
