import { act } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Dispatches a focus event that bubbles, as on Android. `fireEvent` stops at the first handler. */
export async function focusControl(control: ReactTestInstance): Promise<void> {
  await act(async () => {
    for (let node: ReactTestInstance | null = control; node; node = node.parent) {
      if (typeof node.type === 'string') node.props.onFocus?.({ nativeEvent: {} });
    }
  });
}
