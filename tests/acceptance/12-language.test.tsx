import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createDemoPlatform } from '../support/startServices';

type App = Awaited<ReturnType<typeof renderApp>>;

async function selectUkrainian(app: App) {
  await app.pressControl('Settings');
  await app.pressControl(/^Language/);
  await app.pressControl('Українська');
}

test.each([
  ['Player', 'Nothing playing yet', 'Плеєр', 'Поки нічого не грає'],
  ['Folders', 'Shuffle all', 'Папки', 'Перемішати все'],
  ['Lists', 'No lists yet', 'Списки', 'Списків ще немає'],
  ['Radio', 'Favourites', 'Радіо', 'Обране'],
  ['Settings', 'Text size', 'Параметри', 'Розмір тексту'],
])(
  'selecting Ukrainian translates the already opened %s screen',
  async (englishTab, englishText, ukrainianTab, ukrainianText) => {
    const app = await renderApp();
    await app.pressControl(englishTab);
    expect(screen.getByText(englishText)).toBeOnTheScreen();

    await selectUkrainian(app);
    await app.pressControl(ukrainianTab);

    expect(screen.getByText(ukrainianText)).toBeOnTheScreen();
    expect(screen.queryByText(englishText)).toBeNull();
  },
);

test('selecting Ukrainian during playback translates the notification', async () => {
  const app = await renderApp();
  await app.pressControl('Folders');
  await app.pressControl('Shuffle all');

  await selectUkrainian(app);

  expect(app.platform.audioPlayer.getNotification()).toMatchObject({
    languageTag: 'uk',
    closeLabel: 'Закрити',
    isPlaying: true,
  });
});

test('selecting Ukrainian translates the widget', async () => {
  const app = await renderApp();

  await selectUkrainian(app);

  expect(app.platform.homeWidget.getSnapshot()).toMatchObject({ title: 'Нічого не грає' });
});

test.each([
  ['uk-UA', 'Поки нічого не грає'],
  ['pt-PT', 'Nada tocando ainda'],
  ['ja-JP', 'Nothing playing yet'],
])('a first launch with the system language %s shows "%s"', async (languageTag, expected) => {
  const platform = createDemoPlatform();
  platform.systemInfo.state.systemLanguageTags = [languageTag];

  await renderApp({ platform });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
