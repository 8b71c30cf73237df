import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, useWindowDimensions, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../theme/useTheme';
import { useServices } from '../ServicesContext';
import { useTranslator } from '../useTranslator';
import { hasFastScroller, ListContainer } from './ListContainer';
import type { ListProps } from './ListProps';
import { ReorderCell } from './ReorderCell';
import { useInitialScrollIndex } from './useInitialScrollIndex';
import { useListController } from './useListController';
import { useListViewport } from './useListViewport';

export interface ReorderListProps<Item> extends ListProps<Item> {
  onMove: (fromIndex: number, toIndex: number) => void;
  /** Enables the swipe, the Delete key and the Remove action. */
  onRemove?: (index: number) => void;
  /** The row to open at, in a list without a header. */
  initialIndex?: number;
  isReorderEnabled?: boolean;
  /** The colour behind the list. Rows are opaque, since they cover each other during a drag. */
  rowBackgroundColor?: string;
}

/** The list's own pan must stay inactive during a horizontal swipe. */
const DRAG_ACTIVATION_DISTANCE = 8;
const OPAQUE_DRAGGED_CELL = { opacity: 1 };
const RENDERED_VIEWPORT_COUNT = 5;
/** The library makes one UI-thread call for each removed row; beyond this, a remount is cheaper. */
const MAX_REMOVED_COUNT_WITHOUT_REMOUNT = 500;

/** A list whose rows can be moved and removed. Every row is `theme.reorderRowHeight` high. */
export function ReorderList<Item>(props: ReorderListProps<Item>): ReactElement {
  return <ReorderListInstance key={useRemountKey(props.items.length)} {...props} />;
}

function ReorderListInstance<Item>({ ref, ...props }: ReorderListProps<Item>): ReactElement {
  const { items, getItemKey, renderItem, onMove, onRemove } = props;
  const { isReorderEnabled = true } = props;
  const [initialIndex] = useState(props.initialIndex ?? 0);
  const { colors, reorderRowHeight } = useTheme();
  const { translate, formatNumber } = useTranslator();
  const { systemUi } = useServices();
  const windowRowCount = Math.ceil(useWindowDimensions().height / reorderRowHeight);
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlatList<Item>>(null);
  const hasScrolledToInitialRow = useRef(false);
  const [measuredHeaderHeight, setMeasuredHeaderHeight] = useState(0);
  const { viewport, scrollHandler } = useListViewport(props);
  const initialScrollIndex = useInitialScrollIndex(
    initialIndex,
    windowRowCount,
    viewport.scrollOffset,
  );

  const headerHeight = props.header ? measuredHeaderHeight : 0;
  const getItemLayout = useCallback(
    (_items: unknown, index: number) => ({
      index,
      length: reorderRowHeight,
      offset: headerHeight + index * reorderRowHeight,
    }),
    [headerHeight, reorderRowHeight],
  );
  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: false }),
    [],
  );

  const controller = useListController({
    items,
    getItemKey,
    viewport,
    containerRef,
    getRowBounds: (index) => ({ y: getItemLayout(items, index).offset, height: reorderRowHeight }),
    scrollToRow: (index) =>
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
    onMove(fromIndex, toIndex) {
      onMove(fromIndex, toIndex);
      const params = { position: formatNumber(toIndex + 1), total: formatNumber(items.length) };
      AccessibilityInfo.announceForAccessibility(translate('keyboard.rowMoved', params));
    },
    onRemove,
  });
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollToOffset(0),
    revealRow: controller.revealRow,
    focusRow: controller.focusRow,
  }));

  const lastItem = items.at(-1);
  const lastItemKey = lastItem === undefined ? undefined : getItemKey(lastItem);
  const isRemovable = onRemove !== undefined;
  const backgroundColor = props.rowBackgroundColor ?? colors.background;
  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <ReorderCell
        controller={controller}
        itemKey={getItemKey(item)}
        index={index}
        isLast={getItemKey(item) === lastItemKey}
        isMovable={isReorderEnabled}
        isRemovable={isRemovable}
        backgroundColor={backgroundColor}
      >
        {renderItem(item, index)}
      </ReorderCell>
    ),
    [
      backgroundColor,
      controller,
      getItemKey,
      isRemovable,
      isReorderEnabled,
      lastItemKey,
      renderItem,
    ],
  );

  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );
  const performHapticFeedback = useCallback(() => systemUi.performHapticFeedback(), [systemUi]);
  const handleDragStartOrEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(performHapticFeedback);
  }, [performHapticFeedback]);

  function handleContentSizeChange(width: number, height: number): void {
    viewport.handleContentSizeChange(width, height);
    if (hasScrolledToInitialRow.current) return;
    hasScrolledToInitialRow.current = true;
    if (initialIndex > 0) scrollToOffset(getItemLayout(items, initialIndex).offset);
  }

  return (
    <ListContainer
      ref={containerRef}
      items={items}
      getScrollLabel={props.getScrollLabel}
      viewport={viewport}
      scrollToOffset={scrollToOffset}
    >
      <ReorderableList
        ref={listRef}
        data={items as Item[]}
        keyExtractor={getItemKey}
        renderItem={renderCell}
        getItemLayout={getItemLayout}
        initialScrollIndex={initialScrollIndex}
        initialNumToRender={windowRowCount}
        windowSize={RENDERED_VIEWPORT_COUNT}
        ListHeaderComponent={
          props.header && (
            <View onLayout={(event) => setMeasuredHeaderHeight(event.nativeEvent.layout.height)}>
              {props.header}
            </View>
          )
        }
        ListFooterComponent={props.footer}
        ListEmptyComponent={props.empty}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!hasFastScroller(items.length)}
        panGesture={panGesture}
        cellAnimations={OPAQUE_DRAGGED_CELL}
        shouldUpdateActiveItem
        onDragStart={handleDragStartOrEnd}
        onDragEnd={handleDragStartOrEnd}
        onReorder={({ from, to }) => onMove(from, to)}
        onScroll={scrollHandler}
        onContentSizeChange={handleContentSizeChange}
      />
    </ListContainer>
  );
}

function useRemountKey(itemCount: number): number {
  const [previous, setPrevious] = useState({ itemCount, key: 0 });
  if (previous.itemCount === itemCount) return previous.key;
  const isBulkRemoval = previous.itemCount - itemCount > MAX_REMOVED_COUNT_WITHOUT_REMOUNT;
  const key = isBulkRemoval ? previous.key + 1 : previous.key;
  setPrevious({ itemCount, key });
  return key;
}
