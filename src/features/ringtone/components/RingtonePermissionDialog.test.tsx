import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';

async function requestRingtone() {
  const app = await renderApp();
  await app.runAction(() =>
    app.services.ringtone.setRingtone('internal/Download/voice note 2.wav'),
  );
  return app;
}

test('Open settings, then returning with the permission, confirms the ringtone', async () => {
  const { platform, pressControl, runAction } = await requestRingtone();

  await pressControl('Open settings');
  await runAction(() => {
    platform.appLifecycle.setForeground(false);
    platform.ringtoneAdapter.state.hasPermission = true;
    platform.appLifecycle.setForeground(true);
  });

  expect(screen.getByText('“voice note 2” is now your ringtone')).toBeOnTheScreen();
});

test('Cancel closes the explanation and opens no system screen', async () => {
  const { platform, pressControl } = await requestRingtone();

  await pressControl('Cancel');

  expect(screen.queryByText('Allow ringtone changes')).toBeNull();
  expect(platform.ringtoneAdapter.state.permissionScreenOpenCount).toBe(0);
});
