import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';

test.each([
  'Play or pause, Space',
  'Next track, Ctrl + Right arrow',
  'Open the row’s options, Menu or Shift + F10',
])('the page has a row that the screen reader reads as "%s"', async (expectedLabel) => {
  await renderApp({ path: '/settings/shortcuts' });

  expect(screen.getByLabelText(expectedLabel)).toBeTruthy();
});
