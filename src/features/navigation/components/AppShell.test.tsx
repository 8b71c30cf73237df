import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { DEMO_ALBUM_PATH, playDemoAlbum } from '../../../../tests/support/demoAlbum';
import { renderApp } from '../../../../tests/support/renderApp';

const resizeWindow = (width) => Dimensions.set({ window: { ...Dimensions.get('window'), width } });

test('a tab keeps its stack while another tab is shown', async () => {
  const app = await renderApp({ path: DEMO_ALBUM_PATH });
  await app.pressControl('Settings');
  await app.pressControl('Folders');
  expect(screen.getByRole('heading', { name: 'Late Ferry' })).toBeOnTheScreen();
});

test('from 840 dp the Player pane replaces the mini player', async () => {
  const app = await renderApp({ path: '/settings', prepareServices: playDemoAlbum });
  await app.runAction(() => resizeWindow(840));
  expect(screen.getByLabelText('Position')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Open the Player/)).toBeNull();
});

test('a resize keeps typed text and playback', async () => {
  const app = await renderApp({ path: '/directories/search', prepareServices: playDemoAlbum });
  await app.typeText('Search', 'tide');
  await app.runAction(() => resizeWindow(1180));
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('tide');
  expect(app.platform.audioPlayer.getOutput().isPlaying).toBe(true);
});

test('an unknown path opens the Player', async () => {
  await renderApp({ path: '/no/such/screen' });
  expect(screen.getByText('Nothing playing yet')).toBeOnTheScreen();
});

test('a resize across 840 dp keeps the sleep timer sheet open', async () => {
  const app = await renderApp({ prepareServices: playDemoAlbum });
  await app.pressControl('Sleep timer');
  await app.runAction(() => resizeWindow(1180));
  expect(screen.getByLabelText('End of this track')).toBeOnTheScreen();
});
