import { PALETTES } from '../../theme/palettes';
import { getTrackId, startPlayback, startPlaying } from '../playback/testing/startPlayback';

const ARTWORK = { uri: 'file:///cache/artwork/a.jpg', dominantColor: '#aa3311' };

const getSnapshot = (fixture) => fixture.platform.homeWidget.getSnapshot();

async function getSnapshotWithSettings(changes) {
  const fixture = await startPlaying();
  await fixture.settings.updateSettings(changes);
  await fixture.settle();
  return getSnapshot(fixture);
}

async function startPlayingWithArtwork() {
  const fixture = await startPlayback();
  fixture.mediaLibrary.updateFile(getTrackId('A'), { artwork: ARTWORK });
  await fixture.library.rescanLibrary();
  await fixture.playTitles(['A', 'B']);
  return fixture;
}

test('an empty queue gives the nothing-played state', async () => {
  expect(getSnapshot(await startPlayback())).toMatchObject({
    hasItem: false,
    title: 'Nothing playing',
    isShuffleAvailable: false,
  });
});

test('a playing track gives its title, artist and state', async () => {
  expect(getSnapshot(await startPlaying())).toMatchObject({
    hasItem: true,
    title: 'A',
    subtitle: 'Artist A',
    isPlaying: true,
    isShuffleAvailable: true,
  });
});

test('a station gives its name and stream title without shuffle', async () => {
  const fixture = await startPlayback();
  await fixture.playStationNames(['Jazz']);
  await fixture.advanceTime(1000);

  fixture.player.emitStreamTitle('Trio - Blue');
  await fixture.settle();

  expect(getSnapshot(fixture)).toMatchObject({
    title: 'Jazz',
    subtitle: 'Trio - Blue',
    isShuffleAvailable: false,
  });
});

test('a track with artwork gives its URI', async () => {
  expect(getSnapshot(await startPlayingWithArtwork()).artworkUri).toBe(ARTWORK.uri);
});

test('a following track with loaded artwork is written once, with its URI', async () => {
  const fixture = await startPlayingWithArtwork();
  await fixture.playTitles(['B', 'A']);
  const writeSnapshot = jest.spyOn(fixture.platform.homeWidget, 'writeSnapshot');

  fixture.playback.skipToNext();
  await fixture.settle();

  expect(writeSnapshot.mock.calls).toMatchObject([[{ title: 'A', artworkUri: ARTWORK.uri }]]);
});

test('a following track without artwork clears the URI', async () => {
  const fixture = await startPlayingWithArtwork();

  fixture.playback.skipToNext();
  await fixture.settle();

  expect(getSnapshot(fixture)).toMatchObject({ title: 'B', artworkUri: '' });
});

test('30 s of progress writes no snapshot', async () => {
  const { platform, advanceTime } = await startPlaying();
  const writeCount = platform.homeWidget.getWriteCount();

  await advanceTime(30_000);

  expect(platform.homeWidget.getWriteCount()).toBe(writeCount);
});

test('the shuffle button turns shuffle on and changes its label', async () => {
  const fixture = await startPlaying();

  fixture.platform.homeWidget.pressShuffle();
  await fixture.settle();

  expect(getSnapshot(fixture)).toMatchObject({
    isShuffleEnabled: true,
    labels: { shuffle: 'Turn shuffle off' },
  });
});

test.each([
  ['system', PALETTES.light, PALETTES.dark],
  ['light', PALETTES.light, PALETTES.light],
  ['dark', PALETTES.dark, PALETTES.dark],
])('theme=%s selects the day and night palettes', async (theme, day, night) => {
  expect(await getSnapshotWithSettings({ theme })).toMatchObject({
    dayPalette: { background: day.surface, text: day.text },
    nightPalette: { background: night.surface, text: night.text },
  });
});

test('theme=highContrast outlines the widget', async () => {
  const { dayPalette } = await getSnapshotWithSettings({ theme: 'highContrast' });

  expect(dayPalette.border).toBe(PALETTES.highContrast.outline);
});

test('a custom accent reaches the palette', async () => {
  const { dayPalette } = await getSnapshotWithSettings({ accentColor: '#1a4fd6' });

  expect(dayPalette.accent).toBe('#1a4fd6');
});

test('a restart during playback writes only the saved track, as paused', async () => {
  const restarted = await (await startPlaying()).restartApp();

  expect(getSnapshot(restarted)).toMatchObject({ title: 'A', isPlaying: false });
  expect(restarted.platform.homeWidget.getWriteCount()).toBe(1);
});

test('the change after a failed write stores the current state', async () => {
  const fixture = await startPlaying();
  fixture.platform.homeWidget.setWriteFailure(true);
  fixture.playback.skipToNext();
  await fixture.settle();
  fixture.platform.homeWidget.setWriteFailure(false);

  fixture.playback.pause();
  await fixture.settle();

  expect(getSnapshot(fixture)).toMatchObject({ title: 'B', isPlaying: false });
});
