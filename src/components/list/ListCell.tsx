import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useFocusView } from '../keyboard/useFocusView';
import { useKeyBindings } from '../keyboard/useKeyBindings';
import type { ListController } from './createListController';

interface ListCellProps {
  controller: ListController;
  itemKey: string;
  index: number;
  isMovable?: boolean;
  isRemovable?: boolean;
  children: ReactNode;
}

/** Handles the list keys while focus is inside one row. Focus events bubble up to this view. */
export function ListCell({
  controller,
  itemKey,
  index,
  isMovable = false,
  isRemovable = false,
  children,
}: ListCellProps): ReactElement {
  const viewRef = useRef<View>(null);
  const focusView = useFocusView();
  const [hasFocus, setHasFocus] = useState(false);
  const isFocusRequested = useStore(
    controller.store,
    ({ focusRequest }) => focusRequest?.itemKey === itemKey && focusRequest.index === index,
  );

  useEffect(() => {
    if (!isFocusRequested) return;
    controller.clearFocusRequest();
    focusView(viewRef);
  }, [isFocusRequested, controller, focusView]);

  useKeyBindings(
    {
      Home: controller.focusFirstRow,
      End: controller.focusLastRow,
      PageUp: () => controller.focusRowByPage(index, -1),
      PageDown: () => controller.focusRowByPage(index, 1),
      F6: controller.leaveList,
      'Alt+ArrowUp': isMovable ? () => controller.moveRow(index, -1) : undefined,
      'Alt+ArrowDown': isMovable ? () => controller.moveRow(index, 1) : undefined,
      Delete: isRemovable ? () => controller.removeRow(index) : undefined,
    },
    hasFocus,
  );

  function handleFocus(): void {
    setHasFocus(true);
    controller.revealRow(index);
  }

  return (
    <View ref={viewRef} collapsable={false} onFocus={handleFocus} onBlur={() => setHasFocus(false)}>
      {children}
    </View>
  );
}
