import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderQueue } from '../testing/renderQueue';

const STATIONS = ['Jazz FM', 'Night Owl'].map((name, index) => ({
  id: `station${index}`,
  source: 'custom',
  name,
  streamUrl: `http://example.test/${index}`,
  tags: ['jazz'],
}));

test('the Queue marks the current row and shows its position and the time left', async () => {
  await renderQueue();

  expect(
    screen.getByRole('button', { name: 'Copper Sky, Paper Lanterns, Now playing' }),
  ).toBeTruthy();
  expect(screen.getByText(/^2 of 6 · \d+ min left$/)).toBeTruthy();
});

test('pressing a row plays its item', async () => {
  const app = await renderQueue();

  await app.pressControl(/^Signal Lamp, /);

  expect(app.services.playback.store.getState().nowPlaying.title).toBe('Signal Lamp');
});

test("Move down in a row's options moves the item one index down", async () => {
  const app = await renderQueue();

  await app.pressControl('Options for Cast Off');
  await app.pressControl('Move down');

  expect(app.getQueuedTitles().slice(0, 2)).toEqual(['Copper Sky', 'Cast Off']);
});

test('dropping a dragged row moves its item, and the current track keeps playing', async () => {
  const app = await renderQueue();
  const list = screen.UNSAFE_getAllByProps({ shouldUpdateActiveItem: true })[0];

  await app.runAction(() => fireEvent(list, 'reorder', { from: 5, to: 0 }));

  expect(app.getQueuedTitles()[0]).toBe('Late Ferry');
  expect(app.services.playback.store.getState()).toMatchObject({
    currentIndex: 2,
    status: 'playing',
  });
});

test('Clear shows the empty state, and Undo brings the rows back', async () => {
  const app = await renderQueue();

  await app.pressControl('Clear');
  expect(screen.getByText('The queue is empty')).toBeTruthy();
  await app.pressControl('Undo');

  expect(app.getRow('Late Ferry')).toBeTruthy();
});

test('Save as list creates a playlist that holds the queued tracks', async () => {
  const app = await renderQueue();

  await app.pressControl('Save as list');
  await app.typeText(/name/i, 'Evening');
  await app.pressControl(/^(Create|Save)$/);

  const [playlist] = app.services.playlists.store.getState().playlists;
  expect(playlist.name).toBe('Evening');
  expect(playlist.items).toHaveLength(6);
});

test('a queue of stations lists them and offers neither Save as list nor Shuffle', async () => {
  const app = await renderQueue(({ playback }) =>
    playback.playStations(STATIONS, 0, { kind: 'radio' }),
  );

  expect(app.getRow('Night Owl')).toBeTruthy();
  expect(screen.queryByLabelText('Save as list')).toBeNull();
  expect(screen.queryByLabelText('Shuffle')).toBeNull();
});

test('dragging the header 200 dp down closes the Queue', async () => {
  const app = await renderQueue();

  await app.runAction(() =>
    fireGestureHandler(getByGestureTestId('queue-header'), [
      { translationY: 0 },
      { translationY: 200 },
    ]),
  );

  await waitFor(() => expect(screen.queryByLabelText('Save as list')).toBeNull(), {
    timeout: 20_000,
  });
});
