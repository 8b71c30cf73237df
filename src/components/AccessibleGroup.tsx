import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Text that a screen reader says as one item. Android makes it a Tab stop, so it has the ring. */
export function AccessibleGroup({ style, ...viewProps }: ViewProps): ReactNode {
  const { focusRing } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      accessible
      style={[style, isFocused && focusRing]}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      {...viewProps}
    />
  );
}
