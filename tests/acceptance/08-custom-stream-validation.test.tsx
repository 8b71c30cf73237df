import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('adding the custom stream "ftp://x" shows a validation error and saves nothing', async () => {
  const app = await renderApp({ path: '/radio' });
  const expectedValues = new Map(app.platform.keyValueStore.values);
  await app.pressControl('Add stream');

  await app.typeText('Name', 'Campus');
  await app.typeText('Stream address', 'ftp://x');
  await app.pressControl('Save');

  expect(screen.getByText('The address must start with http:// or https://')).toBeOnTheScreen();
  expect(app.services.radio.store.getState().customStations).toEqual([]);
  expect(app.platform.keyValueStore.values).toEqual(expectedValues);
});
