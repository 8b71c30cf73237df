import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createDemoPlatform } from '../support/startServices';

async function grantAccessOnFreshInstall() {
  const platform = createDemoPlatform();
  platform.mediaLibrary.setPermission('undetermined');
  const app = await renderApp({ platform });
  await app.pressControl('Grant access');
  return app;
}

test('after a fresh install and a grant, Folders lists the music directories', async () => {
  const app = await grantAccessOnFreshInstall();
  await app.pressControl('Folders');
  expect(screen.getByLabelText('Internal storage, 18 tracks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Paper Lanterns, 2 folders · 10 tracks')).toBeOnTheScreen();
});

test('after a fresh install and a grant, Lists shows the empty message', async () => {
  const app = await grantAccessOnFreshInstall();
  await app.pressControl('Lists');
  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});
