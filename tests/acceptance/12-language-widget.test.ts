import { createDemoPlatform, startServices } from '../support/startServices';

it("switching to Ukrainian changes the widget's text and labels", async () => {
  const platform = createDemoPlatform();
  const { settings } = await startServices(platform);

  await settings.updateSettings({ language: 'uk' });
  await platform.scheduler.advanceTime(0);

  expect(platform.homeWidget.getSnapshot()).toMatchObject({
    title: 'Нічого не грає',
    subtitle: 'Торкніться, щоб вибрати музику',
    labels: {
      play: 'Слухати',
      pause: 'Пауза',
      previous: 'Попередній',
      next: 'Наступний',
      shuffle: 'Увімкнути перемішування',
      openPlayer: 'Відкрити плеєр',
    },
  });
});
