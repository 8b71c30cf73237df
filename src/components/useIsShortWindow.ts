import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 480;

/** True on a phone in landscape and in split screen, where decoration gives way to content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
