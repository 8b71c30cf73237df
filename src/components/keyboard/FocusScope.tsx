import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { KeyBindings } from '../../services/keyboard/createKeyboardService';
import { useServices } from '../ServicesContext';
import { useKeyBindings } from './useKeyBindings';

/** These shortcuts would change the screen underneath the scope. */
const RELEASED_NAVIGATION_KEYS: KeyBindings = {
  'Ctrl+1': null,
  'Ctrl+2': null,
  'Ctrl+3': null,
  'Ctrl+4': null,
  'Ctrl+5': null,
  'Ctrl+F': null,
};

/**
 * A view that holds keyboard and screen-reader focus while it is mounted, and then returns focus
 * to the view that had it.
 */
export function FocusScope(props: ViewProps): ReactElement {
  const { keyboard } = useServices();
  const viewRef = useRef<View>(null);
  useKeyBindings(RELEASED_NAVIGATION_KEYS);
  useEffect(() => (viewRef.current ? keyboard.trapFocus(viewRef.current) : undefined), [keyboard]);

  return <View {...props} ref={viewRef} collapsable={false} />;
}
