import { DEMO_USB_VOLUME_ID } from '../../dev/demo/demoLibrary';
import type { PreviewPage } from '../support/openPreview';
import type { ScreenState } from '../support/ScreenState';

function playDirectory({ page }: PreviewPage, directoryId: string): Promise<void> {
  return page.evaluate((id) => {
    const { library, playback } = window.foldtone.services;
    const trackIds = library.store.getState().catalog.getDirectoryTrackIds(id);
    playback.playTracks(trackIds, { source: { kind: 'directory', name: id.split('/').at(-1) } });
  }, directoryId);
}

async function playFavourite(preview: PreviewPage, uriFault?: string): Promise<void> {
  await preview.page.evaluate((fault) => {
    const { services, platform } = window.foldtone;
    const { favourites } = services.radio.store.getState();
    platform.audioPlayer.setUriFault(favourites[0].streamUrl, fault ?? null);
    services.playback.playStations(favourites, 0, { kind: 'radio', name: 'favourites' });
  }, uriFault);
}

const STATION_SCENARIOS = ['playing', 'saved-stations'];

export const SCREEN_STATES: ScreenState[] = [
  { name: 'player-first-launch', scenarios: ['first-launch'] },
  { name: 'player-scanning', scenarios: ['scanning'] },
  { name: 'player-empty' },
  { name: 'player-playing', scenarios: ['playing'] },
  {
    name: 'player-controls-top',
    scenarios: ['playing'],
    settings: { controlsBottom: false },
    async reachState({ getControl }) {
      await getControl('common.shuffle').click();
      await getControl('player.repeatOff').click();
    },
  },
  {
    name: 'player-long-title',
    reachState: (preview) => playDirectory(preview, 'internal/Download'),
  },
  {
    name: 'player-missing',
    async reachState(preview) {
      await playDirectory(preview, `${DEMO_USB_VOLUME_ID}/Music/Motorway Choir`);
      await preview.getControl('common.pause').waitFor();
      await preview.page.evaluate(
        (volumeId) => window.foldtone.platform.mediaLibrary.unmountVolume(volumeId),
        DEMO_USB_VOLUME_ID,
      );
    },
  },
  {
    name: 'player-station',
    scenarios: STATION_SCENARIOS,
    async reachState(preview) {
      await playFavourite(preview);
      await preview.page.getByText(preview.translate('player.live'), { exact: true }).waitFor();
      await preview.page.evaluate(() =>
        window.foldtone.platform.audioPlayer.emitStreamTitle('Five to Midnight'),
      );
    },
  },
  {
    name: 'player-station-connecting',
    scenarios: STATION_SCENARIOS,
    reachState: (preview) => playFavourite(preview, 'stall'),
  },
  {
    name: 'player-station-unreachable',
    scenarios: STATION_SCENARIOS,
    async reachState(preview) {
      await playFavourite(preview, 'error');
      await preview.getControl('common.retry').waitFor();
    },
  },
  {
    name: 'player-options',
    scenarios: ['playing'],
    reachState: ({ getControl }) => getControl('player.options').click(),
  },
  {
    name: 'player-render-error',
    scenarios: ['playing'],
    reachState: ({ page }) =>
      page.evaluate(() => {
        // React cannot render an object as text, so the Player's header throws.
        const { store } = window.foldtone.services.playback;
        store.setState({ source: { kind: 'directory', name: { invalid: true } } });
      }),
  },
];
