import { useEffect, useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { ListProps } from './ListProps';

/** The scroll geometry of a list, in shared values, so that a change re-renders nothing. */
export interface ListViewport {
  scrollOffset: SharedValue<number>;
  height: SharedValue<number>;
  contentHeight: SharedValue<number>;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleContentSizeChange: (width: number, height: number) => void;
}

type ViewportProps = Pick<ListProps<never>, 'scrollOffset'>;

export function useListViewport({ scrollOffset: externalScrollOffset }: ViewportProps): {
  viewport: ListViewport;
  scrollHandler: ReturnType<typeof useAnimatedScrollHandler>;
} {
  const internalScrollOffset = useSharedValue(0);
  const scrollOffset = externalScrollOffset ?? internalScrollOffset;
  const height = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler((event) =>
    scrollOffset.set(event.contentOffset.y),
  );

  // An external value outlives the list, and the next list that mounts starts at offset 0.
  useEffect(() => () => scrollOffset.set(0), [scrollOffset]);

  const viewport = useMemo<ListViewport>(
    () => ({
      scrollOffset,
      height,
      contentHeight,
      handleLayout: (event) => height.set(event.nativeEvent.layout.height),
      handleContentSizeChange: (_width, newHeight) => contentHeight.set(newHeight),
    }),
    [scrollOffset, height, contentHeight],
  );
  return { viewport, scrollHandler };
}
