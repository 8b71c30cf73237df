import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../tests/support/renderApp';

async function searchFor(query, options = {}) {
  const app = await renderApp(options);
  await app.pressControl('Search your music');
  await app.typeText('Search', query);
  return app;
}

test.each(['/', '/directories', '/playlists'])('the search opens from %s', async (path) => {
  await searchFor('undertow', { path });
  expect(screen.getByLabelText(/^Undertow, Tide Tables/)).toBeOnTheScreen();
});

test.each([
  ['trio cafe ole', 'Café Olé'],
  ['СОСНИ', 'Сосни'],
  ['列车', '夜行列车'],
])('the query %j finds %s', async (query, title) => {
  await searchFor(query);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('pressing a track plays it', async () => {
  const app = await searchFor('sea glass');
  await app.pressControl(/^Sea Glass/);
  expect(app.platform.audioPlayer.getNotification().title).toBe('Sea Glass');
});

test('a result has the track options', async () => {
  const app = await searchFor('sea glass');
  await app.pressControl('Options for Sea Glass');
  expect(screen.getByLabelText('Go to folder')).toBeOnTheScreen();
});

test('pressing a directory opens it', async () => {
  const app = await searchFor('moon');
  await app.pressControl(/^Moon Pull, \d/);
  expect(screen.getByRole('heading', { name: 'Moon Pull' })).toBeOnTheScreen();
});

test('pressing a playlist opens it', async () => {
  const prepareServices = ({ playlists }) => playlists.createPlaylist('Morning run');
  const app = await searchFor('run', { prepareServices });
  await app.pressControl(/^Morning run/);
  expect(screen.getByRole('heading', { name: 'Morning run' })).toBeOnTheScreen();
});

test('a query without matches is repeated as typed', async () => {
  await searchFor('$& %{query}');
  expect(screen.getByText(/^Nothing matches “\$& %\{query\}”/)).toBeOnTheScreen();
});
