import type { PreviewPage } from '../support/openPreview';
import type { ScreenState } from '../support/ScreenState';

const path = '/radio';
const savedStations = { path, scenarios: ['saved-stations'] };

function typeQuery({ getControl }: PreviewPage, query: string): Promise<void> {
  return getControl('radio.searchStations').fill(query);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'radio-genres', path },
  {
    name: 'radio-results',
    ...savedStations,
    async reachState(preview) {
      await typeQuery(preview, 'jazz');
      await preview.getControlByText('Jazz FM').click();
    },
  },
  {
    name: 'radio-genre-results',
    path,
    reachState: ({ getControl }) => getControl('genres.classical').click(),
  },
  { name: 'radio-no-results', path, reachState: (preview) => typeQuery(preview, 'theremin') },
  { name: 'radio-loading', path, scenarios: ['radio-loading'] },
  { name: 'radio-failed', path, scenarios: ['radio-failed'] },
  { name: 'radio-outdated', path, scenarios: ['radio-outdated'] },
  { name: 'radio-offline', path, scenarios: ['offline', 'saved-stations'] },
  { name: 'radio-favourites-empty', path, settings: { radioTab: 'favourites' } },
  {
    name: 'radio-favourites-reorder',
    ...savedStations,
    settings: { radioTab: 'favourites' },
    reachState: ({ getControl }) => getControl('radio.reorder').click(),
  },
  { name: 'radio-custom-empty', path, settings: { radioTab: 'custom' } },
  {
    name: 'radio-custom-options',
    ...savedStations,
    settings: { radioTab: 'custom' },
    reachState: ({ getControl }) =>
      getControl('common.optionsFor', { name: 'Campus Radio' }).click(),
  },
  {
    name: 'radio-add-stream-error',
    path,
    async reachState({ getControl }) {
      await getControl('radio.addStream').click();
      await getControl('common.name').fill('Campus Radio');
      await getControl('radio.streamUrl').fill('ftp://x');
      await getControl('common.save').click();
    },
  },
];
