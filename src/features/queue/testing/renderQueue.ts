import { screen } from '@testing-library/react-native';

import { playSecondDemoTrack } from '../../../../tests/support/demoAlbum';
import { renderApp } from '../../../../tests/support/renderApp';

export async function renderQueue(prepareServices = playSecondDemoTrack) {
  const app = await renderApp({ prepareServices });
  await app.pressControl('Queue');
  const { library, playback } = app.services;
  return {
    ...app,
    getRow: (title: string) => screen.getByLabelText(new RegExp(`^${title}, `)),
    getQueuedTitles: () =>
      playback.store
        .getState()
        .items.map((item) =>
          item.kind === 'track' ? library.getTrack(item.trackId).title : item.station.name,
        ),
  };
}
