import { createStore } from 'zustand/vanilla';

import { createFakeAppLifecycle } from '../../../dev/fakes/createFakeAppLifecycle';
import { createFakeRingtoneAdapter } from '../../../dev/fakes/createFakeRingtoneAdapter';
import { createNoticeService } from '../notices/createNoticeService';
import { createRingtoneService } from './createRingtoneService';

const TRACK_ID = 'internal/Music/Low Tide.mp3';
const URI = 'content://media/external/audio/media/1';

function setUp({ hasPermission = true, volumeId = 'internal', isMissing = false } = {}) {
  const track = { title: 'Low Tide', fileName: 'Low Tide.mp3', volumeId, isMissing };
  const volumes = [
    { id: 'internal', kind: 'internal' },
    { id: '1A2B-3C4D', kind: 'sd' },
  ];
  const library = {
    store: createStore(() => ({ volumes })),
    getTrack: () => track,
    getSourceUri: async () => (track.isMissing ? null : URI),
  };
  const appLifecycle = createFakeAppLifecycle();
  const notices = createNoticeService();
  const ringtoneAdapter = createFakeRingtoneAdapter();
  ringtoneAdapter.state.hasPermission = hasPermission;

  return {
    service: createRingtoneService({ appLifecycle, library, notices, ringtoneAdapter }),
    device: ringtoneAdapter.state,
    track,
    getNotice: () => notices.store.getState().notice,
    async leaveAndReturn() {
      appLifecycle.setForeground(false);
      appLifecycle.setForeground(true);
      await new Promise(setImmediate);
    },
  };
}

async function setUpAtPermissionScreen() {
  const context = setUp({ hasPermission: false });
  await context.service.setRingtone(TRACK_ID);
  await context.service.openPermissionScreen();
  return context;
}

test('setRingtone with the permission sets the track and confirms it by title', async () => {
  const { service, device, getNotice } = setUp();

  await service.setRingtone(TRACK_ID);

  expect(device.ringtone).toEqual({ uri: URI, fileName: 'Low Tide.mp3', isRemovable: false });
  expect(getNotice()).toEqual({
    messageKey: 'ringtone.confirmation',
    params: { title: 'Low Tide' },
  });
});

test.each(['1A2B-3C4D', 'external'])('a track on volume %s is removable', async (volumeId) => {
  const { service, device } = setUp({ volumeId });

  await service.setRingtone(TRACK_ID);

  expect(device.ringtone.isRemovable).toBe(true);
});

test('setRingtone refuses a missing track without asking for the permission', async () => {
  const { service, getNotice } = setUp({ hasPermission: false, isMissing: true });

  await service.setRingtone(TRACK_ID);

  expect(getNotice().messageKey).toBe('ringtone.trackMissing');
  expect(service.store.getState().explainedTrackId).toBeNull();
});

test('setRingtone reports an adapter error', async () => {
  const { service, device, getNotice } = setUp();
  device.error = new Error('ENOSPC');

  await service.setRingtone(TRACK_ID);

  expect(getNotice()).toMatchObject({ messageKey: 'ringtone.failed', isError: true });
});

test('setRingtone without the permission explains it before any system screen opens', async () => {
  const { service, device } = setUp({ hasPermission: false });

  await service.setRingtone(TRACK_ID);

  expect(service.store.getState().explainedTrackId).toBe(TRACK_ID);
  expect(device.permissionScreenOpenCount).toBe(0);
});

test('returning with the permission sets the requested track', async () => {
  const { device, leaveAndReturn } = await setUpAtPermissionScreen();

  device.hasPermission = true;
  await leaveAndReturn();

  expect(device.ringtone.uri).toBe(URI);
});

test('returning without the permission says that the ringtone is unchanged', async () => {
  const { getNotice, leaveAndReturn } = await setUpAtPermissionScreen();

  await leaveAndReturn();

  expect(getNotice().messageKey).toBe('ringtone.permissionDenied');
});

test('a permission granted after a refused request sets no ringtone', async () => {
  const { device, leaveAndReturn } = await setUpAtPermissionScreen();
  await leaveAndReturn();

  device.hasPermission = true;
  await leaveAndReturn();

  expect(device.ringtone).toBeNull();
});

test('a track that went missing during the permission screen is refused', async () => {
  const { device, track, getNotice, leaveAndReturn } = await setUpAtPermissionScreen();

  device.hasPermission = true;
  track.isMissing = true;
  await leaveAndReturn();

  expect(getNotice().messageKey).toBe('ringtone.trackMissing');
});

test('openPermissionScreen reports a device without that screen', async () => {
  const { service, device, getNotice } = setUp({ hasPermission: false });
  await service.setRingtone(TRACK_ID);
  device.error = new Error('ActivityNotFoundException');

  await service.openPermissionScreen();

  expect(getNotice().messageKey).toBe('ringtone.settingsUnavailable');
});
