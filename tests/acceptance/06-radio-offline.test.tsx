import { screen } from '@testing-library/react-native';

import { FAKE_STATIONS } from '../../dev/fakes/fakeStations';
import { renderApp } from '../support/renderApp';

async function openRadioInAirplaneMode() {
  const app = await renderApp({
    path: '/settings',
    prepareServices: ({ radio }) => radio.toggleFavourite(FAKE_STATIONS[0]),
  });
  await app.runAction(() => app.platform.networkMonitor.setState({ isOnline: false }));
  await app.pressControl('Radio');
  return app;
}

test('in airplane mode Radio shows a banner, disables Search and lists the favourites', async () => {
  await openRadioInAirplaneMode();

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Search' })).toBeDisabled();
  expect(screen.getByText('Jazz FM')).toBeOnTheScreen();
});

test('in airplane mode the directory is not requested', async () => {
  const app = await openRadioInAirplaneMode();

  expect(app.platform.radioDirectory.getLoadCount()).toBe(0);
});

test('reconnecting removes the banner and enables Search', async () => {
  const app = await openRadioInAirplaneMode();

  await app.runAction(() => app.platform.networkMonitor.setState({ isOnline: true }));

  expect(screen.queryByText('You’re offline')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Search' })).toBeEnabled();
});
