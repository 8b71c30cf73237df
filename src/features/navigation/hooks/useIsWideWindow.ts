import { useWindowDimensions } from 'react-native';

const WIDE_WINDOW_WIDTH = 840;

/** A wide window has a navigation rail and a permanent Player pane. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
