import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../../theme/useTheme';

/** Keeps a tab's first screen under one that is opened from another tab. */
export const tabStackSettings = { anchor: 'index' };

export function TabStackLayout({ children }: { children?: ReactNode }): ReactNode {
  const { durationMs } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'ios_from_right';
  return (
    <Stack screenOptions={{ headerShown: false, animation, animationDuration: durationMs.push }}>
      {children}
    </Stack>
  );
}
