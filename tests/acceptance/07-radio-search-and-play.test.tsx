import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('searching "jazz" lists the matching stations and no others', async () => {
  const app = await renderApp({ path: '/radio' });

  await app.typeText('Search stations', 'jazz');

  expect(screen.getByLabelText('Jazz FM, Jazz · 128 kbps · MP3 · DE')).toBeOnTheScreen();
  expect(screen.queryByText('Granite Rock')).toBeNull();
});

test('tapping a result plays it within 10 s with its name in the notification', async () => {
  const app = await renderApp({ path: '/radio' });
  await app.typeText('Search stations', 'jazz');

  await app.pressControl(/^Jazz FM, /);
  await app.advanceTime(9_999);

  const { audioPlayer } = app.platform;
  expect(audioPlayer.getOutput()).toMatchObject({
    activeUri: 'http://example.test/jazz',
    isPlaying: true,
    gain: 1,
  });
  expect(audioPlayer.getNotification()).toMatchObject({ title: 'Jazz FM' });
});
