import { useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../ServicesContext';
import {
  createListController,
  type ListAdapter,
  type ListController,
} from './createListController';
import type { ListViewport } from './useListViewport';

interface ControllerOptions<Item> extends Pick<
  ListAdapter,
  'getRowBounds' | 'scrollToRow' | 'onMove' | 'onRemove'
> {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  isItemFocusable?: (item: Item) => boolean;
  viewport: ListViewport;
  containerRef: RefObject<View | null>;
}

/** The controller keeps its identity, so new `items` or callbacks re-render no row. */
export function useListController<Item>(options: ControllerOptions<Item>): ListController {
  const { keyboard } = useServices();
  const { items, getItemKey, isItemFocusable, viewport, containerRef, ...commands } = options;

  const adapter: ListAdapter = {
    ...commands,
    itemCount: items.length,
    getKey: (index) => (index in items ? getItemKey(items[index] as Item) : undefined),
    isFocusable: (index) => isItemFocusable?.(items[index] as Item) ?? true,
    getVisibleBounds: () => ({
      y: viewport.scrollOffset.get(),
      height: viewport.height.get(),
    }),
    leaveList() {
      if (containerRef.current) keyboard.focusViewAfter(containerRef.current);
    },
  };
  const [controller] = useState(createListController);
  useLayoutEffect(() => controller.setList(adapter));
  return controller;
}
