import type { ViewStyle } from 'react-native';

import type { ColorScheme, ThemeColors } from './palettes';
import { resolveThemeColors } from './resolveThemeColors';
import { createTypography, type TextVariant, type Typeface, type Typography } from './typography';

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16, playerGutter: 20 };
const RADIUS = { thumbnail: 6, input: 10, tile: 12, card: 16, sheet: 24, artwork: 32, pill: 999 };
const ICON_SIZE = { small: 16, trailing: 20, leading: 24, skip: 40, emptyState: 52 };
const DURATION_MS = { press: 90, tab: 210, push: 240, tint: 850 };
/** The width of a wide-set character relative to the font size; `system` draws Chinese. */
const CHARACTER_WIDTH_RATIOS: Record<Typeface, number> = { inter: 0.58, dyslexia: 0.86, system: 1 };
const MIN_ROW_HEIGHT = 64;
const LARGE_TEXT_SCALE = 1.4;

export interface Theme {
  colorScheme: ColorScheme;
  isDark: boolean;
  isHighContrast: boolean;
  colors: ThemeColors;
  typeface: Typeface;
  typography: Typography;
  textScale: number;
  /** True when layouts should stack and drop decoration to give text the width. */
  isLargeText: boolean;
  spacing: typeof SPACING;
  radius: typeof RADIUS;
  iconSize: typeof ICON_SIZE;
  durationMs: typeof DURATION_MS;
  touchTarget: number;
  /** The height of a row with one title line and one subtitle line. */
  rowHeight: number;
  /** The one height of all reorderable rows, which has room for `reorderTitleLineCount`. */
  reorderRowHeight: number;
  reorderTitleLineCount: number;
  /** The hairline around a card. */
  cardBorder: ViewStyle;
  /** Outlines a tonal surface in high contrast, where it has the background's colour. */
  contrastBorder: ViewStyle;
  focusRing: ViewStyle;
  /** A generous estimate, for choosing a layout before the text is measured. */
  estimateTextWidth: (text: string, variant: TextVariant) => number;
}

export interface ThemeOptions {
  colorScheme: ColorScheme;
  accentColor: string | null;
  typeface: Typeface;
  textScale: number;
}

export function createTheme(options: ThemeOptions): Theme {
  const { colorScheme, accentColor, typeface, textScale } = options;
  const isDark = colorScheme !== 'light';
  const isHighContrast = colorScheme === 'highContrast';
  const colors = resolveThemeColors({ theme: colorScheme, accentColor }, isDark);
  const typography = createTypography(typeface, textScale);
  const rowTextHeight = typography.rowTitle.lineHeight + typography.subtitle.lineHeight;
  const rowHeight = Math.max(MIN_ROW_HEIGHT, rowTextHeight + SPACING.xl);
  const isLargeText = textScale >= LARGE_TEXT_SCALE;
  const cardBorder = { borderWidth: isHighContrast ? 2 : 1, borderColor: colors.divider };
  return {
    colorScheme,
    isDark,
    isHighContrast,
    colors,
    typeface,
    typography,
    textScale,
    isLargeText,
    spacing: SPACING,
    radius: RADIUS,
    iconSize: ICON_SIZE,
    durationMs: DURATION_MS,
    touchTarget: 48,
    rowHeight,
    reorderRowHeight: rowHeight + (isLargeText ? typography.rowTitle.lineHeight : 0),
    reorderTitleLineCount: isLargeText ? 2 : 1,
    cardBorder,
    estimateTextWidth: (text, variant) =>
      text.length * typography[variant].fontSize * CHARACTER_WIDTH_RATIOS[typeface],
    contrastBorder: isHighContrast ? cardBorder : {},
    focusRing: {
      outlineStyle: 'solid',
      outlineWidth: 3,
      outlineColor: colors.accent,
      outlineOffset: 2,
    },
  };
}
