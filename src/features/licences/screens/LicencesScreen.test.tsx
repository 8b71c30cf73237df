import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';

test('pressing a component shows its copyright line and licence text', async () => {
  const app = await renderApp({ path: '/settings/licences' });
  await app.pressControl('AndroidX, Apache-2.0');
  expect(screen.getByText('Copyright The Android Open Source Project')).toBeOnTheScreen();
  expect(screen.getByText(/^Apache License Version 2.0/)).toBeOnTheScreen();
});
