import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ListCell } from './ListCell';
import { hasFastScroller, ListContainer } from './ListContainer';
import type { ListProps } from './ListProps';
import { useListController } from './useListController';
import { useListViewport } from './useListViewport';

export interface VirtualListProps<Item> extends ListProps<Item> {
  /** Rows are recycled among the items of one type. */
  getItemType?: (item: Item) => string;
  /** False for an item without a control, such as a section heading. */
  isItemFocusable?: (item: Item) => boolean;
}

// createAnimatedComponent erases the type parameter.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as unknown as <Item>(
  props: FlashListProps<Item> & { ref: Ref<FlashListRef<Item>> },
) => ReactElement;

/** By default FlashList follows the first visible item, which hides new results above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A list of any length, with rows of any height. It mounts only the rows near the viewport. */
export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactElement {
  const { items, getItemKey, renderItem } = props;
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Item>>(null);
  const { viewport, scrollHandler } = useListViewport(props);

  const controller = useListController({
    items,
    getItemKey,
    isItemFocusable: props.isItemFocusable,
    viewport,
    containerRef,
    getRowBounds(index) {
      const list = listRef.current;
      const layout = list?.getLayout(index);
      return list && layout
        ? { y: list.getFirstItemOffset() + layout.y, height: layout.height }
        : undefined;
    },
    scrollToRow: (index) =>
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
  });

  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: false }),
    [],
  );
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollToOffset(0),
    revealRow: controller.revealRow,
    focusRow: controller.focusRow,
  }));

  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <ListCell controller={controller} itemKey={getItemKey(item)} index={index}>
        {renderItem(item, index)}
      </ListCell>
    ),
    [controller, getItemKey, renderItem],
  );

  return (
    <ListContainer
      ref={containerRef}
      items={items}
      getScrollLabel={props.getScrollLabel}
      viewport={viewport}
      scrollToOffset={scrollToOffset}
    >
      <AnimatedFlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderCell}
        getItemType={props.getItemType}
        ListHeaderComponent={props.header}
        ListFooterComponent={props.footer}
        ListEmptyComponent={props.empty}
        contentContainerStyle={{ flexGrow: 1 }}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={!hasFastScroller(items.length)}
        scrollEventThrottle={16}
        onScroll={scrollHandler}
        onContentSizeChange={viewport.handleContentSizeChange}
      />
    </ListContainer>
  );
}
