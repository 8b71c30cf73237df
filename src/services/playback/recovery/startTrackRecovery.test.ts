import {
  getTrackId,
  startPlayback,
  startPlaying,
  TRACK_DURATION_MS,
} from '../testing/startPlayback';

describe('an undecodable file', () => {
  test('is skipped with a notice that names it', async () => {
    const app = await startPlayback();
    await app.setUndecodable('B');
    await app.playTitles(['A', 'B', 'C']);

    await app.advanceTime(TRACK_DURATION_MS);

    expect(app.getAudibleSource()).toBe('C');
    expect(app.getNotice()).toMatchObject({
      messageKey: 'playback.trackUnplayable',
      params: { title: 'B' },
    });
  });

  test.each([0, 1, 2])(
    'in every item stops the queue after %i repeat mode changes',
    async (count) => {
      const app = await startPlayback();
      await app.setUndecodable('A', 'B', 'C');
      for (let index = 0; index < count; index += 1) app.playback.cycleRepeatMode();

      await app.playTitles(['A', 'B', 'C']);

      expect(app.getState().status).toBe('paused');
      expect(app.player.isWakeLockHeld()).toBe(false);
    },
  );

  test('under repeat all is skipped on every round', async () => {
    const app = await startPlayback();
    await app.setUndecodable('B');
    app.playback.cycleRepeatMode();
    await app.playTitles(['A', 'B']);

    await app.advanceTime(3 * TRACK_DURATION_MS + 1000);

    expect(app.getAudibleSource()).toBe('A');
  });
});

describe('a missing track', () => {
  test('stays in the queue and is skipped', async () => {
    const app = await startPlaying(['A', 'usb-B', 'C']);

    app.mediaLibrary.unmountVolume('usb');
    await app.advanceTime(TRACK_DURATION_MS);

    expect(app.getAudibleSource()).toBe('C');
    expect(app.getQueueTitles()).toEqual(['A', 'usb-B', 'C']);
  });

  test('that is tapped shows a notice and leaves the current track playing', async () => {
    const app = await startPlaying(['A', 'usb-B']);
    app.mediaLibrary.unmountVolume('usb');
    await app.settle();

    app.playback.playItem(app.getItemId('usb-B'));
    await app.settle();

    expect(app.getAudibleSource()).toBe('A');
    expect(app.getNotice().messageKey).toBe('playback.trackMissing');
  });
});

test('a moved file keeps its queue item', async () => {
  const app = await startPlaying();
  const itemId = app.getItemId('C');

  app.mediaLibrary.moveFile(getTrackId('C'), 'internal/Other/C.mp3');
  await app.library.rescanLibrary();

  expect(app.getState().items[2]).toMatchObject({ id: itemId, trackId: 'internal/Other/C.mp3' });
});

describe('ejecting the volume of the current track', () => {
  test('stops the native player without advancing', async () => {
    const app = await startPlaying(['usb-A', 'B']);

    app.mediaLibrary.unmountVolume('usb');
    await app.advanceTime(5000);

    expect(app.getState().nowPlaying).toMatchObject({ title: 'usb-A', isMissing: true });
    expect(await app.player.getStatus()).toMatchObject({ state: 'idle', playWhenReady: false });
  });

  test('does not advance when the read error precedes the unmount report', async () => {
    const app = await startPlaying(['sd-A', 'B']);

    app.player.interruptActiveItem('error');
    await app.advanceTime(500);
    app.mediaLibrary.unmountVolume('sd');
    await app.advanceTime(5000);

    expect([app.getTitle(), app.getAudibleSource()]).toEqual(['sd-A', null]);
  });

  test('keeps the position for a play after the remount', async () => {
    const app = await startPlaying(['usb-A', 'B']);
    await app.advanceTime(17_000);
    app.mediaLibrary.unmountVolume('usb');
    await app.settle();

    app.mediaLibrary.mountVolume('usb');
    await app.advanceTime(5000);
    expect(app.getAudibleSource()).toBeNull();
    app.playback.play();
    await app.advanceTime(1000);

    expect([app.getAudibleSource(), app.player.getOutput().positionMs]).toEqual(['usb-A', 18_000]);
  });

  test('lets a later play skip to the next available track', async () => {
    const app = await startPlaying(['usb-A', 'usb-B', 'C']);
    app.mediaLibrary.unmountVolume('usb');
    await app.settle();

    app.playback.play();
    await app.advanceTime(1000);

    expect(app.getAudibleSource()).toBe('C');
  });
});

describe('a play at start-up with the volume not mounted yet', () => {
  async function restartWithoutVolume() {
    const app = await startPlaying(['sd-A', 'B']);
    await app.advanceTime(20_000);
    const restarted = app.startNewProcess();
    app.mediaLibrary.unmountVolume('sd');
    restarted.playback.play();
    await restarted.advanceTime(9000);
    return restarted;
  }

  test('continues the track when the volume mounts within 10 s', async () => {
    const app = await restartWithoutVolume();
    expect(app.getState().status).toBe('loading');

    app.mediaLibrary.mountVolume('sd');
    await app.advanceTime(1000);

    expect([app.getAudibleSource(), app.player.getOutput().positionMs]).toEqual(['sd-A', 21_000]);
  });

  test('pauses after 10 s and keeps the index and the position', async () => {
    const app = await restartWithoutVolume();

    await app.advanceTime(1000);

    expect(app.getState()).toMatchObject({ status: 'paused', currentIndex: 0 });
    expect(app.playback.getPositionMs()).toBe(20_000);
    expect(app.getNotice().messageKey).toBe('playback.volumeUnavailable');
  });
});
