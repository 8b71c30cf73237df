import { createStore, type StoreApi } from 'zustand/vanilla';

import { clampNumber } from '../../lib/clampNumber';

/** What the controller reads from its list, and does to it. Offsets are in content coordinates. */
export interface ListAdapter {
  itemCount: number;
  getKey(index: number): string | undefined;
  isFocusable(index: number): boolean;
  getRowBounds(index: number): { y: number; height: number } | undefined;
  /** The part of the content that is on screen and that no bar covers. */
  getVisibleBounds(): { y: number; height: number };
  /** Returns a promise when the list reaches the row in several steps. */
  scrollToRow(index: number): Promise<void> | void;
  leaveList(): void;
  onMove?: (fromIndex: number, toIndex: number) => void;
  onRemove?: (index: number) => void;
}

/** The row with `itemKey` takes focus once it is mounted at `index`, that is, after an edit. */
interface FocusRequest {
  itemKey: string;
  index: number;
}

/** Keyboard and screen-reader commands on the rows of one list. */
export interface ListController {
  store: StoreApi<{ focusRequest: FocusRequest | null }>;
  /** Call it after every render of the list, and before the first command. */
  setList(list: ListAdapter): void;
  clearFocusRequest(): void;
  revealRow(index: number): void;
  focusRow(index: number): void;
  focusFirstRow(): void;
  focusLastRow(): void;
  focusRowByPage(index: number, direction: 1 | -1): void;
  leaveList(): void;
  moveRow(index: number, direction: 1 | -1): void;
  removeRow(index: number): void;
}

export function createListController(): ListController {
  let list: ListAdapter;
  const store = createStore<{ focusRequest: FocusRequest | null }>(() => ({ focusRequest: null }));

  function requestFocus(itemKey: string | undefined, index: number): void {
    if (itemKey !== undefined) store.setState({ focusRequest: { itemKey, index } });
  }

  function revealRow(index: number): Promise<void> | void {
    if (index < 0 || index >= list.itemCount) return;
    const row = list.getRowBounds(index);
    const visible = list.getVisibleBounds();
    const isVisible = row && row.y >= visible.y && row.y + row.height <= visible.y + visible.height;
    const isLaidOut = visible.height > 0;
    if (isLaidOut && !isVisible) return list.scrollToRow(index);
  }

  function findFocusableIndex(startIndex: number, step: number): number | undefined {
    const { itemCount, isFocusable } = list;
    for (let index = startIndex; index >= 0 && index < itemCount; index += step) {
      if (isFocusable(index)) return index;
    }
    return undefined;
  }

  function focusNearestRow(targetIndex: number, direction: 1 | -1): void {
    const startIndex = clampNumber(targetIndex, 0, list.itemCount - 1);
    const index =
      findFocusableIndex(startIndex, direction) ?? findFocusableIndex(startIndex, -direction);
    if (index === undefined) return;
    const itemKey = list.getKey(index);
    // A row that takes focus in the middle of a scroll is recycled for another item.
    const scroll = revealRow(index);
    if (scroll) void scroll.then(() => requestFocus(itemKey, index));
    else requestFocus(itemKey, index);
  }

  return {
    store,
    setList(newList) {
      list = newList;
    },
    clearFocusRequest: () => store.setState({ focusRequest: null }),
    revealRow,
    focusRow: (index) => focusNearestRow(index, 1),
    focusFirstRow: () => focusNearestRow(0, 1),
    focusLastRow: () => focusNearestRow(list.itemCount - 1, -1),
    focusRowByPage(index, direction) {
      const rowHeight = list.getRowBounds(index)?.height;
      const rowCount = rowHeight ? Math.floor(list.getVisibleBounds().height / rowHeight) : 1;
      focusNearestRow(index + direction * Math.max(1, rowCount), direction);
    },
    leaveList: () => list.leaveList(),
    moveRow(index, direction) {
      const { itemCount, getKey, onMove } = list;
      const toIndex = index + direction;
      if (!onMove || toIndex < 0 || toIndex >= itemCount) return;
      requestFocus(getKey(index), toIndex);
      onMove(index, toIndex);
      revealRow(toIndex);
    },
    removeRow(index) {
      const { itemCount, getKey, onRemove } = list;
      if (!onRemove) return;
      if (index < itemCount - 1) requestFocus(getKey(index + 1), index);
      else requestFocus(getKey(index - 1), index - 1);
      onRemove(index);
    },
  };
}
