import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { FastScroller, type FastScrollerProps } from './FastScroller';

const MIN_FAST_SCROLL_ITEM_COUNT = 100;

export function hasFastScroller(itemCount: number): boolean {
  return itemCount >= MIN_FAST_SCROLL_ITEM_COUNT;
}

/** Measures the list in `children`, and draws the fast scroller over a long one. */
export function ListContainer<Item>({
  ref,
  children,
  ...scrollerProps
}: FastScrollerProps<Item> & { ref: Ref<View>; children: ReactNode }): ReactNode {
  return (
    <View
      ref={ref}
      collapsable={false}
      style={styles.container}
      onLayout={scrollerProps.viewport.handleLayout}
    >
      {children}
      {hasFastScroller(scrollerProps.items.length) && <FastScroller {...scrollerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
