import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('long-pressing a track and adding it to the new list "Run" shows "Run" with 1 track', async () => {
  const app = await renderApp({ path: '/directories' });
  await app.pressControl(/^Download, \d/);
  await app.longPressControl(/^voice note 2,/);
  await app.pressControl('Add to list');
  await app.pressControl('New list');
  await app.typeText('Name', 'Run');
  await app.pressControl('Create');
  await app.pressControl('Lists');

  expect(screen.getByLabelText(/^Run, 1 track\b/)).toBeOnTheScreen();
});
