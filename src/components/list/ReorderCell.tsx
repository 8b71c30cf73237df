import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { useTheme } from '../../theme/useTheme';
import type { ListController } from './createListController';
import { ListCell } from './ListCell';
import { ReorderRowContext, type ReorderRow } from './ReorderRowContext';
import { SwipeToRemove } from './SwipeToRemove';

interface ReorderCellProps {
  controller: ListController;
  itemKey: string;
  index: number;
  isLast: boolean;
  isMovable: boolean;
  isRemovable: boolean;
  backgroundColor: string;
  children: ReactNode;
}

export function ReorderCell(props: ReorderCellProps): ReactNode {
  const { controller, itemKey, index, isLast, isMovable, isRemovable } = props;
  const { colors, reorderRowHeight } = useTheme();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  // A swipe animation or an open menu runs its command later, when the index may have changed.
  const latestIndex = useRef(index);
  useLayoutEffect(() => {
    latestIndex.current = index;
  });

  const isFirst = index === 0;
  const row = useMemo<ReorderRow>(
    () => ({
      startDrag: isMovable ? startDrag : undefined,
      moveUp: isMovable && !isFirst ? () => controller.moveRow(latestIndex.current, -1) : undefined,
      moveDown: isMovable && !isLast ? () => controller.moveRow(latestIndex.current, 1) : undefined,
      remove: isRemovable ? () => controller.removeRow(latestIndex.current) : undefined,
    }),
    [controller, isFirst, isLast, isMovable, isRemovable, startDrag],
  );

  const backgroundColor = isDragged ? colors.surfaceVariant : props.backgroundColor;
  return (
    <ListCell
      controller={controller}
      itemKey={itemKey}
      index={index}
      isMovable={isMovable}
      isRemovable={isRemovable}
    >
      <SwipeToRemove onRemove={row.remove}>
        <View style={{ height: reorderRowHeight, backgroundColor }}>
          <ReorderRowContext value={row}>{props.children}</ReorderRowContext>
        </View>
      </SwipeToRemove>
    </ListCell>
  );
}
