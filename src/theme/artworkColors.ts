import { colord } from 'colord';

import { findReadableShade } from './contrast';
import { type ColorScheme, PALETTES, type ThemeColors } from './palettes';

export interface ArtworkTint {
  /** The top of a gradient that ends in the background. */
  gradient: string;
  /** The mini player and collapsed headers. */
  surface: string;
  /** The analyzer's bars. */
  highlight: string;
}

const TINT_TONES = {
  light: { maxSaturation: 70, gradientLightness: 87, surfaceLightness: 90 },
  dark: { maxSaturation: 60, gradientLightness: 26, surfaceLightness: 19 },
};

export function createArtworkTint(
  dominantColor: string,
  colors: ThemeColors,
  colorScheme: ColorScheme,
): ArtworkTint {
  if (colorScheme === 'highContrast') {
    return { gradient: colors.background, surface: colors.surface, highlight: colors.accent };
  }
  const { h, s } = colord(dominantColor).toHsl();
  const tones = TINT_TONES[colorScheme];
  const textColors = [colors.text, colors.textSecondary, colors.accent, colors.error];
  const createShade = (l: number): string =>
    findReadableShade(colord({ h, s: Math.min(s, tones.maxSaturation), l }).toHex(), textColors);
  const gradient = createShade(tones.gradientLightness);
  const highlight = colord({ h, s, l: colorScheme === 'dark' ? 75 : 32 }).toHex();
  return {
    gradient,
    surface: createShade(tones.surfaceLightness),
    highlight: findReadableShade(highlight, [gradient, colors.background]),
  };
}

const TILE_HUES = [162, 22, 268, 208, 338, 96, 44, 236, 188, 4, 300, 132];

function createTileGradient(hue: number): [string, string] {
  const start = colord({ h: hue, s: 56, l: 42 }).toHex();
  const end = colord({ h: (hue + 36) % 360, s: 58, l: 22 }).toHex();
  return [findReadableShade(start, [PALETTES.dark.onTile]), end];
}

const TILE_GRADIENTS = TILE_HUES.map(createTileGradient);

/** Returns a stable gradient for `seedText`; the empty string gives the brand's green. */
export function getTileGradient(seedText: string): [string, string] {
  let hash = 0;
  for (const character of seedText) hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003;
  return TILE_GRADIENTS[hash % TILE_GRADIENTS.length]!;
}
