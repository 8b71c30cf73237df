import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * FlatList's `initialScrollIndex`. While that prop is set, FlatList waits for a scroll before it
 * renders the rows above it. So it is set only for a list that is certain to scroll, and only
 * until it has scrolled.
 */
export function useInitialScrollIndex(
  initialIndex: number,
  windowRowCount: number,
  scrollOffset: SharedValue<number>,
): number | undefined {
  const [isPending, setPending] = useState(initialIndex > windowRowCount);
  useAnimatedReaction(
    () => isPending && scrollOffset.get() > 0,
    (hasScrolled) => {
      if (hasScrolled) scheduleOnRN(setPending, false);
    },
  );
  return isPending ? initialIndex : undefined;
}
