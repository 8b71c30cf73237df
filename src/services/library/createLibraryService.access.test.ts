import { createFiles, SD_VOLUME, startLibrary } from './testing/startLibrary';

const files = [
  ...createFiles('internal/Music/a.mp3'),
  { volumeId: 'SD-1', relativePath: 'Music/b.mp3', title: 'Card song' },
];
const startWithPermission = (permission) =>
  startLibrary({ permission, volumes: [SD_VOLUME], files });

async function returnToForeground(context) {
  context.appLifecycle.setForeground(true);
  await context.settlePromises();
}

describe('the permission', () => {
  it('is not used for a scan before it is granted', async () => {
    const { mediaLibrary, getState } = await startWithPermission('undetermined');
    expect([mediaLibrary.operationCounts.list, getState().hasScanned]).toEqual([0, false]);
  });

  it('starts the first scan when it is granted', async () => {
    const { library, getCatalog, settlePromises } = await startWithPermission('undetermined');
    await library.requestPermission();
    await settlePromises();
    expect(getCatalog().getTrackCount()).toBe(2);
  });

  it('is reported as denied after a refusal', async () => {
    const { library, mediaLibrary, getState } = await startWithPermission('undetermined');
    mediaLibrary.setPermissionOutcome('denied');
    await library.requestPermission();
    expect(getState().permission).toBe('denied');
  });

  it('is requested through the system settings while blocked', async () => {
    const { library, mediaLibrary } = await startWithPermission('blocked');
    await library.requestPermission();
    expect(mediaLibrary.getSettingsOpenCount()).toBe(1);
  });

  it('starts a scan on foreground after a grant in the system settings', async () => {
    const context = await startWithPermission('blocked');
    context.mediaLibrary.setPermission('granted');
    await returnToForeground(context);
    expect(context.getCatalog().getTrackCount()).toBe(2);
  });

  it('makes tracks missing, with their titles, when it is revoked', async () => {
    const context = await startWithPermission('granted');
    context.mediaLibrary.setPermission('denied');
    await returnToForeground(context);
    const track = context.library.getTrack('SD-1/Music/b.mp3');
    expect(track).toMatchObject({ title: 'Card song', isMissing: true });
  });
});

describe('an unmounted volume', () => {
  let context;
  let missingStates;

  beforeEach(async () => {
    context = await startWithPermission('granted');
    missingStates = [];
    context.library.addVolumeUnmountListener((volumeId) =>
      missingStates.push([volumeId, context.library.getTrack('SD-1/Music/b.mp3').isMissing]),
    );
    context.mediaLibrary.unmountVolume('SD-1');
    await context.settlePromises();
  });

  it('is reported once, after its tracks have become missing', () => {
    expect(missingStates).toEqual([['SD-1', true]]);
  });

  it('stays listed as not available after a restart', async () => {
    const { volumes } = (await context.restartLibrary()).getState();
    expect(volumes[1]).toMatchObject({ id: 'SD-1', isMounted: false, trackCount: 0 });
  });

  it('leaves the directory tree', () => {
    expect(context.getCatalog().getVisibleTrackIds()).toEqual(['internal/Music/a.mp3']);
  });

  it('keeps its titles through a rescan', async () => {
    await context.library.rescanLibrary();
    expect(context.library.getTrack('SD-1/Music/b.mp3').title).toBe('Card song');
  });

  it('serves its tracks on remount before the scan ends', async () => {
    context.mediaLibrary.stallOperation('list');
    context.mediaLibrary.mountVolume('SD-1');
    await context.settlePromises();
    expect(context.library.getTrack('SD-1/Music/b.mp3').isMissing).toBe(false);
  });

  it('leaves the volume list when forgotten, and a referenced track keeps its title', async () => {
    context.library.addTrackReferenceSource(() => ['SD-1/Music/b.mp3']);
    context.library.forgetVolume('SD-1');
    await context.settlePromises();
    expect(context.getState().volumes.map(({ id }) => id)).toEqual(['internal']);
    expect(context.library.getTrack('SD-1/Music/b.mp3').title).toBe('Card song');
  });
});

test('a return to the foreground without changes does not update the store', async () => {
  const context = await startWithPermission('granted');
  const state = context.getState();
  await returnToForeground(context);
  expect(context.getState()).toBe(state);
});
