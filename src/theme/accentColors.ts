import { colord, type HslColor } from 'colord';

import { findReadableShade, getLowestContrast, MIN_TEXT_CONTRAST } from './contrast';
import type { ThemeColors } from './palettes';
import { getSurfaceColors } from './resolveThemeColors';

/** null selects the theme's own accent. */
export const SWATCH_COLORS = {
  default: null,
  blue: '#3D9BF5',
  indigo: '#8B85F7',
  purple: '#C47AF0',
  pink: '#F272B0',
  red: '#F7706B',
  orange: '#F59440',
  yellow: '#E0C432',
  teal: '#2BC4D4',
  grey: '#9AA7B5',
};

export type SwatchName = keyof typeof SWATCH_COLORS;

export interface AccentRefusal {
  contrastRatio: number;
  readableShade: string;
}

/** Accepts six hex digits, with or without "#" and surrounding spaces. */
export function parseHexColor(text: string): string | undefined {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits && `#${digits.toUpperCase()}`;
}

/** Returns undefined when text in `color` is readable on every surface of the theme. */
export function checkAccentColor(color: string, colors: ThemeColors): AccentRefusal | undefined {
  const surfaceColors = getSurfaceColors(colors);
  const contrastRatio = getLowestContrast(color, surfaceColors);
  if (contrastRatio >= MIN_TEXT_CONTRAST) return undefined;
  return { contrastRatio, readableShade: findReadableShade(color, surfaceColors) };
}

type TrackColors = [string, string, ...string[]];

export function getHueTrack(): TrackColors {
  const hues = [0, 60, 120, 180, 240, 300, 360];
  return hues.map((h) => colord({ h, s: 85, l: 55 }).toHex()) as TrackColors;
}

export function getLightnessTrack({ h, s }: HslColor): TrackColors {
  return [0, 50, 100].map((l) => colord({ h, s, l }).toHex()) as TrackColors;
}
