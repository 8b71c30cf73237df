import { screen } from '@testing-library/react-native';

import { playDemoAlbum } from '../../../../tests/support/demoAlbum';
import { renderApp } from '../../../../tests/support/renderApp';

async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({ prepareServices: playDemoAlbum });
  // React cannot render an object as text.
  const source = { kind: 'directory', name: { invalid: true } };
  await app.runAction(() => app.services.playback.store.setState({ source }));
  return app;
}

test('after a render error the music keeps playing', async () => {
  const app = await causeRenderError();
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(app.platform.audioPlayer.getOutput().isPlaying).toBe(true);
});

test('the error screen can pause the music', async () => {
  const app = await causeRenderError();
  await app.pressControl('Pause');
  expect(app.platform.audioPlayer.getOutput().isPlaying).toBe(false);
});

test('reloading brings the screens back', async () => {
  const app = await causeRenderError();
  await app.runAction(() => app.services.playback.store.setState({ source: null }));
  await app.pressControl('Reload the screen');
  expect(screen.getByText('Cast Off')).toBeOnTheScreen();
});
