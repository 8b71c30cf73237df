import { DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../../../theme/useTheme';

/** Gives the navigators the theme's background, which shows during a transition. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
