import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../../../tests/support/renderApp';

async function showUndoNotice(accessibilityTimeoutMs = 0) {
  const app = await renderApp();
  const onPress = jest.fn();
  app.platform.systemUi.state.accessibilityTimeoutMs = accessibilityTimeoutMs;
  await app.runAction(() =>
    app.services.notices.showNotice({
      messageKey: 'playback.queueCleared',
      action: { labelKey: 'common.undo', onPress },
    }),
  );
  return { ...app, onPress };
}

beforeEach(() => jest.useFakeTimers());

test('a notice is announced', async () => {
  await showUndoNotice();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Queue cleared');
});

test('a notice with an action disappears after 8 s', async () => {
  const app = await showUndoNotice();
  await app.runAction(() => jest.advanceTimersByTime(8000));
  expect(screen.queryByText('Queue cleared')).toBeNull();
});

test('a notice stays for the accessibility timeout of the system', async () => {
  const app = await showUndoNotice(30_000);
  await app.runAction(() => jest.advanceTimersByTime(29_000));
  expect(screen.getByText('Queue cleared')).toBeOnTheScreen();
});

test('Ctrl+Z runs Undo', async () => {
  const app = await showUndoNotice();
  await app.pressKey('Ctrl+Z');
  expect(app.onPress).toHaveBeenCalledTimes(1);
});
