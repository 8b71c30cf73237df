import { BOARD_SCENARIOS } from './boardScenarios';
import { EFFECTS_SCENARIOS } from './effectsScenarios';
import { LIBRARY_SCENARIOS } from './libraryScenarios';
import { PLAYLIST_SCENARIOS } from './playlistScenarios';
import { QUEUE_SCENARIOS } from './queueScenarios';
import { RADIO_SCENARIOS } from './radioScenarios';
import type { Scenario } from './Scenario';

/** The values of the preview's `scenario` query parameter. */
export const SCENARIOS: Record<string, Scenario> = {
  ...LIBRARY_SCENARIOS,
  ...PLAYLIST_SCENARIOS,
  ...QUEUE_SCENARIOS,
  ...EFFECTS_SCENARIOS,
  ...BOARD_SCENARIOS,
  ...RADIO_SCENARIOS,
};
