import { DEMO_USB_VOLUME_ID } from '../../dev/demo/demoLibrary';
import { holdDrag } from '../support/holdDrag';
import type { ScreenState } from '../support/ScreenState';

/** Opens the Queue from the Player, unless the window is wide and already shows it. */
function createQueueState(
  name: string,
  scenarios: string[],
  reachState?: ScreenState['reachState'],
): ScreenState {
  return {
    name,
    scenarios,
    async reachState(preview) {
      const heading = preview.page.getByRole('heading', { name: preview.translate('queue.title') });
      if (!(await heading.isVisible())) await preview.getControl('player.queue').click();
      await reachState?.(preview);
    },
  };
}

export const SCREEN_STATES: ScreenState[] = [
  createQueueState('queue-playing', ['playing']),
  createQueueState('queue-empty', ['playing'], ({ getControl }) =>
    getControl('common.clear').click(),
  ),
  createQueueState('queue-missing', ['queue-all'], ({ page }) =>
    page.evaluate(
      (volumeId) => window.foldtone.platform.mediaLibrary.unmountVolume(volumeId),
      DEMO_USB_VOLUME_ID,
    ),
  ),
  createQueueState('queue-stations', ['queue-stations']),
  {
    ...createQueueState('queue-swipe', ['playing'], ({ getControlByText }) =>
      holdDrag(getControlByText('Salt and Rope'), { x: -130 }),
    ),
    isMidGesture: true,
  },
  {
    ...createQueueState('queue-drag', ['playing'], ({ page }) =>
      holdDrag(page.getByTestId('drag-handle').first(), { y: 90 }),
    ),
    isMidGesture: true,
  },
  createQueueState('queue-keyboard-removal', ['playing'], ({ getControlByText }) =>
    getControlByText('Salt and Rope').press('Delete'),
  ),
  createQueueState('queue-save', ['playing'], ({ getControl }) =>
    getControl('queue.saveAsPlaylist').click(),
  ),
  createQueueState(
    'queue-fast-scroller',
    ['large-library', 'queue-all'],
    async ({ page, translate }) => {
      await page.getByLabel(translate('keyboard.currentRow')).hover();
      await page.mouse.wheel(0, 200);
      await holdDrag(page.getByTestId('fast-scroller'), { y: -80 });
    },
  ),
];
