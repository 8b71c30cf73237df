import type { ReactElement, Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export interface ListHandle {
  scrollToTop(): void;
  /** Scrolls unless the row at `index` is fully visible. */
  revealRow(index: number): void;
  /** Reveals the row at `index` and gives it keyboard and screen-reader focus. */
  focusRow(index: number): void;
}

/** The props that `VirtualList` and `ReorderList` share. */
export interface ListProps<Item> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  /** A new function re-renders every mounted row. */
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown below the header when there are no items. */
  empty?: ReactElement;
  /** Receives the scroll offset on the UI thread. */
  scrollOffset?: SharedValue<number>;
  /** Text beside the fast scroller while it is dragged. The default is the row number. */
  getScrollLabel?: (item: Item) => string;
  ref?: Ref<ListHandle>;
}
