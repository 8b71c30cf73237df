import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from '../theme/createPaperTheme';
import { createTheme } from '../theme/createTheme';
import { FONT_ASSETS } from '../theme/fontAssets';
import { resolveColorScheme } from '../theme/resolveThemeColors';
import { resolveTextScale, type Typeface } from '../theme/typography';
import { ThemeContext } from '../theme/useTheme';
import { useServices } from './ServicesContext';
import { useSetting } from './useSetting';
import { useTranslator } from './useTranslator';

/** Returns the previous typeface (at first, undefined) until the selected one has loaded. */
function useLoadedTypeface(): Typeface | undefined {
  const { language } = useTranslator();
  const latinTypeface = useSetting('dyslexiaFont') ? 'dyslexia' : 'inter';
  const selectedTypeface = language === 'zh-Hans' ? 'system' : latinTypeface;
  const [loadedTypeface, setLoadedTypeface] = useState<Typeface>();

  useEffect(() => {
    let isCurrent = true;
    void loadAsync(FONT_ASSETS[selectedTypeface])
      .then(
        (): Typeface => selectedTypeface,
        (): Typeface => 'system',
      )
      .then((typeface) => isCurrent && setLoadedTypeface(typeface));
    return () => {
      isCurrent = false;
    };
  }, [selectedTypeface]);

  return loadedTypeface;
}

/** Builds the theme from the settings, and hides the splash screen once text can be drawn. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useServices();
  const colorScheme = resolveColorScheme(useSetting('theme'), useColorScheme() === 'dark');
  const accentColor = useSetting('accentColor');
  const textScale = resolveTextScale(useSetting('textScale'), useWindowDimensions().fontScale);
  const typeface = useLoadedTypeface();

  const theme = useMemo(
    () => typeface && createTheme({ colorScheme, accentColor, typeface, textScale }),
    [colorScheme, accentColor, typeface, textScale],
  );
  const paperTheme = useMemo(() => theme && createPaperTheme(theme), [theme]);

  useEffect(() => {
    if (!theme) return;
    const { isDark, colors } = theme;
    systemUi.setWindowAppearance({ backgroundColor: colors.background, isDark });
    systemUi.hideSplashScreen();
  }, [systemUi, theme]);

  if (!theme) return null;
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {children}
      </PaperThemeProvider>
    </ThemeContext>
  );
}
