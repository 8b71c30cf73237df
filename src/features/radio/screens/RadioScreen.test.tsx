import { screen } from '@testing-library/react-native';

import { FAKE_STATIONS } from '../../../../dev/fakes/fakeStations';
import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform } from '../../../../tests/support/startServices';
import { getNames } from '../../../services/radio/testing/createTestStation';

const CAMPUS = { name: 'Campus', streamUrl: 'http://example.test/campus' };

function openSearchTab(outcome = 'success') {
  const platform = createDemoPlatform();
  platform.radioDirectory.setOutcome(outcome);
  return renderApp({ path: '/radio', platform });
}

function openSavedTab(radioTab) {
  return renderApp({
    path: '/radio',
    async prepareServices({ radio, settings }) {
      await settings.updateSettings({ radioTab });
      await radio.saveCustomStation(CAMPUS);
      for (const station of FAKE_STATIONS.slice(0, 2)) await radio.toggleFavourite(station);
    },
  });
}

const getFavouriteNames = (app) => getNames(app.services.radio.store.getState().favourites);

describe('Search', () => {
  test('a genre tile lists that genre and selects its chip', async () => {
    const app = await openSearchTab();
    await app.pressControl('Classical');
    expect(screen.getByText('3 stations')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Classical' })).toBeChecked();
  });

  test('Esc in a genre returns to the tiles', async () => {
    const app = await openSearchTab();
    await app.pressControl('Classical');
    await app.pressKey('Escape');
    expect(screen.getByText('Browse by genre')).toBeOnTheScreen();
  });

  test('a query without a match in the genre offers to search all genres', async () => {
    const app = await openSearchTab();
    await app.pressControl('Classical');
    await app.typeText('Search stations', 'granite');
    await app.pressControl('Search all genres');
    expect(screen.getByText('Granite Rock')).toBeOnTheScreen();
  });

  test('a starred result appears in Favourites', async () => {
    const app = await openSearchTab();
    await app.typeText('Search stations', 'granite');
    await app.pressControl('Add Granite Rock to Favourites');
    await app.pressControl('Favourites');
    expect(screen.getByText('Granite Rock')).toBeOnTheScreen();
  });

  test('a download shows its running count', async () => {
    await openSearchTab('loading');
    expect(screen.getByText(/5,120 stations so far/)).toBeOnTheScreen();
  });

  test('a directory timeout shows "Station unreachable"', async () => {
    const app = await openSearchTab('timeout');
    await app.advanceTime(10_000);
    expect(screen.getByText('Station unreachable')).toBeOnTheScreen();
  });

  test('Retry after a failure shows the genres', async () => {
    const app = await openSearchTab('failed');
    app.platform.radioDirectory.setOutcome('success');
    await app.pressControl('Retry');
    expect(screen.getByText('Browse by genre')).toBeOnTheScreen();
  });

  test('Refresh removes the banner of an old copy', async () => {
    const app = await openSearchTab('outdated');
    await app.pressControl('Refresh');
    expect(screen.queryByText('Stations may be out of date')).toBeNull();
  });
});

describe('Favourites', () => {
  test('Radio reopens on the stored tab without requesting the directory', async () => {
    const app = await openSavedTab('favourites');
    expect(screen.getByRole('tab', { name: 'Favourites' })).toBeSelected();
    expect(app.platform.radioDirectory.getLoadCount()).toBe(0);
  });

  test('Next after tapping a favourite plays the following favourite', async () => {
    const app = await openSavedTab('favourites');
    await app.pressControl(/^Jazz FM, /);
    await app.runAction(() => app.platform.audioPlayer.pressRemoteButton('next'));
    expect(app.platform.audioPlayer.getOutput().activeUri).toBe(FAKE_STATIONS[1].streamUrl);
  });

  test('Move down in reorder mode swaps two favourites', async () => {
    const app = await openSavedTab('favourites');
    await app.pressControl('Reorder');
    await app.pressControl('Options for Jazz FM');
    await app.pressControl('Move down');
    expect(getFavouriteNames(app)).toEqual(['Late Night Jazz Café', 'Jazz FM']);
  });

  test('Undo restores an unstarred favourite', async () => {
    const app = await openSavedTab('favourites');
    await app.pressControl('Remove Jazz FM from Favourites');
    await app.pressControl('Undo');
    expect(getFavouriteNames(app)).toEqual(['Jazz FM', 'Late Night Jazz Café']);
  });
});

describe('Custom', () => {
  test('a stream added from Search appears on the Custom tab', async () => {
    const app = await openSearchTab();
    await app.pressControl('Add stream');
    await app.typeText('Name', CAMPUS.name);
    await app.typeText('Stream address', CAMPUS.streamUrl);
    await app.pressControl('Save');
    expect(screen.getByLabelText('Campus, example.test')).toBeOnTheScreen();
  });

  test('renaming the playing stream updates the notification', async () => {
    const app = await openSavedTab('custom');
    await app.pressControl(/^Campus, /);
    await app.pressControl('Options for Campus');
    await app.pressControl('Edit');
    await app.typeText('Name', 'Uni');
    await app.pressControl('Save');
    expect(app.platform.audioPlayer.getNotification().title).toBe('Uni');
  });

  test('deleting the only stream shows the empty state', async () => {
    const app = await openSavedTab('custom');
    await app.pressControl('Options for Campus');
    await app.pressControl('Delete');
    expect(screen.getByText('No custom streams yet')).toBeOnTheScreen();
  });
});
