import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './createTheme';

/** Maps the tokens onto every Material colour role, so that no default purple remains. */
export function createPaperTheme({ colors, isDark, typography }: Theme): MD3Theme {
  const { fontFamily } = typography.body;
  return {
    // Paper's Babel plugin cannot map MD3DarkTheme, whose import would bundle all of Paper.
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.background,
      primaryContainer: colors.accentFill,
      onPrimaryContainer: colors.onAccentFill,
      secondary: colors.accent,
      onSecondary: colors.background,
      secondaryContainer: colors.accentContainer,
      onSecondaryContainer: colors.accent,
      tertiary: colors.accent,
      onTertiary: colors.background,
      tertiaryContainer: colors.accentContainer,
      onTertiaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.inverseAccent,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
      onError: colors.background,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}
