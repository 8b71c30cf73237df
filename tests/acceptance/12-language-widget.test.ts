import { createTranslator } from '../../src/i18n/createTranslator';
import { createDemoPlatform, startServices } from '../support/startServices';

it("switching to Ukrainian changes the widget's text and labels", async () => {
  const platform = createDemoPlatform();
  const { settings } = await startServices(platform);
  const { translate } = createTranslator('uk', () => true);

  await settings.updateSettings({ language: 'uk' });
  await platform.scheduler.advanceTime(0);

  expect(platform.homeWidget.getSnapshot()).toMatchObject({
    title: translate('widget.emptyTitle'),
    subtitle: translate('widget.emptySubtitle'),
    labels: {
      play: translate('common.play'),
      pause: translate('common.pause'),
      previous: translate('common.previous'),
      next: translate('common.next'),
      shuffle: translate('widget.enableShuffle'),
      openPlayer: translate('widget.openPlayer'),
    },
  });
});
