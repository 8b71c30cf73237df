import { screen } from '@testing-library/react-native';

import { FAKE_STATIONS } from '../dev/fakes/fakeStations';
import { DEMO_ALBUM_PATH, playDemoAlbum } from './support/demoAlbum';
import { renderApp } from './support/renderApp';

const SCREENS = [
  { path: '/' },
  { path: '/', openLabel: 'Player options' },
  { path: '/', openLabel: /^Sleep timer|^Timer/ },
  { path: '/effects' },
  { path: '/queue' },
  { path: '/search' },
  { path: '/directories' },
  { path: DEMO_ALBUM_PATH },
  { path: DEMO_ALBUM_PATH, openLabel: 'Folder options' },
  { path: '/playlists' },
  { path: '/playlists', openLabel: /^New list/ },
  { path: '/playlists/1' },
  { path: '/playlists/1', openLabel: /^Add tracks/ },
  { path: '/radio' },
  { path: '/radio', openLabel: 'Favourites' },
  { path: '/radio', openLabel: 'Add stream' },
  { path: '/settings' },
  { path: '/settings', openLabel: /^Language/ },
  { path: '/settings/about' },
  { path: '/settings/accent' },
  { path: '/settings/backup' },
  { path: '/settings/board' },
  { path: '/settings/hidden' },
  { path: '/settings/licences' },
  { path: '/settings/shortcuts' },
  { path: '/settings/text-size' },
];

async function addUserData(services) {
  playDemoAlbum(services);
  const trackIds = services.library.store.getState().catalog.getVisibleTrackIds();
  await services.playlists.createPlaylist('Run', trackIds.slice(0, 3));
  await services.radio.toggleFavourite(FAKE_STATIONS[0]);
  services.library.setDirectoryHidden('internal/Download', true);
}

const isControl = (element) =>
  element.type === 'TextInput' ||
  (element.type === 'View' && element.props.onClick && element.props.accessible);

/** What TalkBack needs from a control's props, by the kind of control. */
function listMissingProps({ type, props }) {
  const { role, accessibilityState: state, accessibilityValue, accessibilityActions = [] } = props;
  const actionNames = accessibilityActions.map(({ name }) => name);
  const isSlider = role === 'slider' && !state.disabled;
  return [
    !(props.accessibilityLabel ?? props['aria-label']) && 'label',
    type === 'View' && !role && 'role',
    ['switch', 'checkbox', 'radio'].includes(role) && state.checked === undefined && 'checked',
    role === 'tab' && state.selected === undefined && 'selected',
    isSlider && !accessibilityValue.text && 'value',
    isSlider &&
      !(actionNames.includes('increment') && actionNames.includes('decrement')) &&
      'actions',
    !isSlider && accessibilityActions.some(({ label }) => !label) && 'action label',
  ]
    .filter(Boolean)
    .map((name) => `${props.accessibilityLabel} has no ${name}`);
}

test.each(SCREENS)(
  'every control has a label, role, state and actions on $path with $openLabel open',
  async ({ path, openLabel }) => {
    const app = await renderApp({ path, prepareServices: addUserData });
    if (openLabel) await app.pressControl(openLabel);
    const controls = screen.UNSAFE_root.findAll(isControl);
    expect(controls.length).toBeGreaterThan(5);
    expect(controls.flatMap(listMissingProps)).toEqual([]);
  },
);
