import { router } from 'expo-router';

import { useKeyBindings } from '../../../components/keyboard/useKeyBindings';
import { useServices } from '../../../components/ServicesContext';
import { useActiveTab } from '../../navigation/hooks/useActiveTab';
import { useOpenTab } from '../../navigation/hooks/useOpenTab';
import { openSearch, TAB_NAMES } from '../../navigation/routes';

const SEEK_STEP_MS = 5000;

/** Mount it before the screens, so that their bindings take priority. */
export function GlobalShortcuts(): null {
  const { playback, volume } = useServices();
  const activeTab = useActiveTab();
  const openTab = useOpenTab();

  useKeyBindings({
    Space: playback.togglePlayback,
    ArrowLeft: () => playback.seekBy(-SEEK_STEP_MS),
    ArrowRight: () => playback.seekBy(SEEK_STEP_MS),
    'Ctrl+ArrowLeft': playback.skipToPrevious,
    'Ctrl+ArrowRight': playback.skipToNext,
    ArrowUp: () => volume.stepVolume(1),
    ArrowDown: () => volume.stepVolume(-1),
    S: playback.toggleShuffle,
    R: playback.cycleRepeatMode,
    ...Object.fromEntries(
      TAB_NAMES.map((tabName, index) => [`Ctrl+${index + 1}`, () => openTab(tabName)]),
    ),
    'Ctrl+F'() {
      // Closes the Queue, over which the router would push a second set of tabs.
      openTab(activeTab);
      openSearch(activeTab);
    },
    Escape() {
      if (router.canGoBack()) router.back();
    },
  });
  return null;
}
