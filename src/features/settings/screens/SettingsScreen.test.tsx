import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';
import { createDemoPlatform, startServices } from '../../../../tests/support/startServices';

const renderSettings = () => renderApp({ path: '/settings' });

const incrementSlider = (app, name) =>
  app.runAction(() =>
    fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );

async function chooseHighContrast() {
  const app = await renderSettings();
  await app.pressControl(/^Theme/);
  await app.pressControl('High contrast');
  return app;
}

test('a theme applies to the window at once', async () => {
  const { platform } = await chooseHighContrast();
  expect(platform.systemUi.state.windowAppearance).toEqual({
    backgroundColor: '#000000',
    isDark: true,
  });
});

test('after a restart the first window appearance is that of the stored theme', async () => {
  const { keyValueStore } = (await chooseHighContrast()).platform;
  screen.unmount();
  const platform = { ...createDemoPlatform(), keyValueStore };
  const setWindowAppearance = jest.spyOn(platform.systemUi, 'setWindowAppearance');
  await renderApp({ platform });
  expect(setWindowAppearance.mock.calls).toEqual([[{ backgroundColor: '#000000', isDark: true }]]);
});

test('the dyslexia font applies to titles and tab labels', async () => {
  const app = await renderSettings();
  await app.pressControl('Dyslexia-friendly font');
  for (const text of [...screen.getAllByText('Settings'), screen.getByText('Appearance')]) {
    expect(text).toHaveStyle({ fontFamily: 'OpenDyslexic_Bold' });
  }
});

test('incrementing the text size enlarges text by 10%', async () => {
  const app = await renderApp({ path: '/settings/text-size' });
  await incrementSlider(app, 'Text size');
  expect(screen.getByText(/^Titles, lists and buttons/)).toHaveStyle({ fontSize: 16.5 });
});

test('the length of the fade survives a restart', async () => {
  const app = await renderSettings();
  await incrementSlider(app, 'Length of the fade');
  const { keyValueStore } = app.platform;
  const { settings } = await startServices({ ...createDemoPlatform(), keyValueStore });
  expect(settings.store.getState().settings.fadeInMs).toBe(1500);
});

test('turning the fade off hides its length', async () => {
  const app = await renderSettings();
  await app.pressControl(/^Fade in/);
  expect(screen.queryByLabelText('Length of the fade')).toBeNull();
});

test('About shows the version and the Beta label', async () => {
  await renderApp({ path: '/settings/about' });
  expect(screen.getByText('Version 0.1.0-beta.1')).toBeOnTheScreen();
  expect(screen.getByText('Beta')).toBeOnTheScreen();
});
