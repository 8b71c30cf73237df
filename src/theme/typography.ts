import type { TextStyle } from 'react-native';

import { clampNumber } from '../lib/clampNumber';

export type Typeface = 'inter' | 'dyslexia' | 'system';
type FontWeight = '400' | '500' | '600' | '700';

// A custom font has one family a weight: Android ignores the family when fontWeight is also set.
const FONT_STYLES: Record<Typeface, Record<FontWeight, TextStyle>> = {
  inter: {
    400: { fontFamily: 'Inter_400Regular' },
    500: { fontFamily: 'Inter_500Medium' },
    600: { fontFamily: 'Inter_600SemiBold' },
    700: { fontFamily: 'Inter_700Bold' },
  },
  dyslexia: {
    400: { fontFamily: 'OpenDyslexic_Regular' },
    500: { fontFamily: 'OpenDyslexic_Regular' },
    600: { fontFamily: 'OpenDyslexic_Bold' },
    700: { fontFamily: 'OpenDyslexic_Bold' },
  },
  system: {
    400: { fontFamily: 'sans-serif', fontWeight: '400' },
    500: { fontFamily: 'sans-serif', fontWeight: '500' },
    600: { fontFamily: 'sans-serif', fontWeight: '600' },
    700: { fontFamily: 'sans-serif', fontWeight: '700' },
  },
};

const MAX_TEXT_SCALE = 2;
const BODY_FONT_SIZE = 15;
/** OpenDyslexic's letters are larger than Inter's at equal size, and its accents need more room. */
const DYSLEXIA_SIZE_RATIO = 0.87;
const DYSLEXIA_LINE_HEIGHT_RATIO = 1.55;

export function resolveTextScale(settingScale: number, systemScale: number): number {
  return clampNumber(
    settingScale * systemScale,
    systemScale,
    Math.max(MAX_TEXT_SCALE, systemScale),
  );
}

export type TextVariant =
  | 'display'
  | 'headline'
  | 'title'
  | 'header'
  | 'rowTitle'
  | 'body'
  | 'button'
  | 'subtitle'
  | 'caption'
  | 'sectionLabel'
  | 'overline'
  | 'tabLabel'
  | 'code';

export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

export function createTypography(typeface: Typeface, textScale: number): Typography {
  const isDyslexia = typeface === 'dyslexia';

  function createStyle(size: number, lineHeight: number, weight: FontWeight): Typography['body'] {
    // Titles grow by as much as body text does, like Android's own non-linear font scaling.
    const scaledSize = size + Math.min(size, BODY_FONT_SIZE) * (textScale - 1);
    const fontSize = isDyslexia ? scaledSize * DYSLEXIA_SIZE_RATIO : scaledSize;
    const lineHeightRatio = isDyslexia ? DYSLEXIA_LINE_HEIGHT_RATIO : lineHeight / size;
    return {
      ...FONT_STYLES[typeface][weight],
      fontSize,
      lineHeight: Math.round(fontSize * lineHeightRatio),
    };
  }

  // Words in capitals lose the shapes that dyslexic readers rely on.
  const capitals: TextStyle = isDyslexia ? {} : { textTransform: 'uppercase', letterSpacing: 0.7 };
  return {
    display: createStyle(32, 38, '700'),
    headline: createStyle(24, 29, '700'),
    title: createStyle(21, 26, '700'),
    header: createStyle(17, 22, '700'),
    rowTitle: createStyle(15, 20, '500'),
    body: createStyle(15, 22, '400'),
    button: createStyle(14, 19, '600'),
    subtitle: createStyle(13, 18, '400'),
    caption: createStyle(12, 16, '400'),
    sectionLabel: { ...createStyle(12, 16, '700'), ...capitals },
    overline: { ...createStyle(11, 14, '700'), ...capitals },
    tabLabel: createStyle(11, 14, '500'),
    code: { ...createStyle(13, 19, '400'), ...(isDyslexia ? {} : { fontFamily: 'monospace' }) },
  };
}
