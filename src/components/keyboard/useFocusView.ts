import { useCallback, type RefObject } from 'react';

import type { ViewInstance } from '../../platform/KeyboardInput';
import { useServices } from '../ServicesContext';

/**
 * Returns a function that gives a view keyboard and screen-reader focus. On Android, React
 * Native's `View.focus()` has no effect unless the `enableImperativeFocus` feature flag is set.
 */
export function useFocusView(): (ref: RefObject<ViewInstance | null>) => void {
  const { keyboard } = useServices();
  return useCallback(
    (ref) => {
      if (ref.current) keyboard.focusView(ref.current);
    },
    [keyboard],
  );
}
