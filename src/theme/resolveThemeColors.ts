import { colord } from 'colord';

import { findReadableShade } from './contrast';
import { type ColorScheme, PALETTES, type ThemeColors } from './palettes';

export interface ColorSettings {
  theme: ColorScheme | 'system';
  accentColor: string | null;
}

export function resolveColorScheme(
  theme: ColorSettings['theme'],
  isSystemDark: boolean,
): ColorScheme {
  if (theme !== 'system') return theme;
  return isSystemDark ? 'dark' : 'light';
}

/** The colours on which accent text is drawn. */
export function getSurfaceColors(colors: ThemeColors): string[] {
  return [colors.background, colors.surface, colors.surfaceVariant];
}

/** Returns the hue of `color` at the lightness, and at most the saturation, of `reference`. */
function matchTone(color: string, reference: string): string {
  const { h, s } = colord(color).toHsl();
  const referenceHsl = colord(reference).toHsl();
  return colord({ h, s: Math.min(s, referenceHsl.s), l: referenceHsl.l }).toHex();
}

export function resolveThemeColors(settings: ColorSettings, isSystemDark: boolean): ThemeColors {
  const palette = PALETTES[resolveColorScheme(settings.theme, isSystemDark)];
  const { accentColor } = settings;
  if (accentColor === null) return palette;

  // The accent may have been chosen under another theme.
  const accent = findReadableShade(accentColor, getSurfaceColors(palette));
  return {
    ...palette,
    accent,
    inverseAccent: findReadableShade(accentColor, [palette.text]),
    accentFill: findReadableShade(matchTone(accentColor, palette.accentFill), [
      palette.onAccentFill,
    ]),
    accentContainer: findReadableShade(matchTone(accentColor, palette.accentContainer), [
      accent,
      palette.text,
      palette.textSecondary,
    ]),
  };
}
