import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

const COLOR_WITH_2_TO_1_CONTRAST = '#ABABAB';

async function pickAccent(hexText) {
  const app = await renderApp({
    path: '/settings/accent',
    prepareServices: ({ settings }) => settings.updateSettings({ theme: 'light' }),
  });
  await app.typeText('Hex code', hexText);
  return { ...app, getAccent: () => app.services.settings.store.getState().settings.accentColor };
}

test('an accent with 2:1 contrast is refused with its ratio', async () => {
  const { getAccent } = await pickAccent(COLOR_WITH_2_TO_1_CONTRAST);
  expect(screen.getByText('Its contrast is 2:1; text needs 4.5:1.')).toBeOnTheScreen();
  expect(getAccent()).toBeNull();
});

test('the offered shade of a refused accent is applied', async () => {
  const { getAccent, pressControl } = await pickAccent(COLOR_WITH_2_TO_1_CONTRAST);
  await pressControl('Use the closest readable shade');
  expect(getAccent()).toBe('#6E6E6E');
});

test('a readable accent typed without "#" is applied', async () => {
  expect((await pickAccent(' 0a4fa0 ')).getAccent()).toBe('#0A4FA0');
});
