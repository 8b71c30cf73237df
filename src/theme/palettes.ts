export interface ThemeColors {
  background: string;
  surface: string;
  surfaceVariant: string;
  text: string;
  textSecondary: string;
  /** For text and icons. */
  accent: string;
  accentFill: string;
  onAccentFill: string;
  accentContainer: string;
  /** Accent text on the snackbar, whose background is the text colour. */
  inverseAccent: string;
  divider: string;
  outline: string;
  error: string;
  errorContainer: string;
  /** For text and icons on a gradient tile. */
  onTile: string;
  pressed: string;
  scrim: string;
  transparent: string;
}

export type ColorScheme = 'light' | 'dark' | 'highContrast';

const SHARED_COLORS = { onTile: '#FFFFFF', scrim: '#000000', transparent: 'transparent' };

export const PALETTES: Record<ColorScheme, ThemeColors> = {
  light: {
    ...SHARED_COLORS,
    background: '#FAFBFA',
    surface: '#FFFFFF',
    surfaceVariant: '#EFF3F0',
    text: '#17211C',
    textSecondary: '#4C5B53',
    accent: '#066747',
    accentFill: '#26E19A',
    onAccentFill: '#06241A',
    accentContainer: '#E0F4EA',
    inverseAccent: '#26E19A',
    divider: '#DDE5DF',
    outline: '#7A8980',
    error: '#B42332',
    errorContainer: '#FCEBED',
    pressed: '#17211C14',
  },
  dark: {
    ...SHARED_COLORS,
    background: '#121212',
    surface: '#1B1B1B',
    surfaceVariant: '#262626',
    text: '#FFFFFF',
    textSecondary: '#B3B3B3',
    accent: '#26E19A',
    accentFill: '#26E19A',
    onAccentFill: '#06241A',
    accentContainer: '#203C31',
    inverseAccent: '#066747',
    divider: '#2C2C2C',
    outline: '#829287',
    error: '#FF8A8A',
    errorContainer: '#48252B',
    pressed: '#FFFFFF1A',
  },
  highContrast: {
    ...SHARED_COLORS,
    background: '#000000',
    surface: '#000000',
    surfaceVariant: '#000000',
    text: '#FFFFFF',
    textSecondary: '#FFFFFF',
    accent: '#FFE14D',
    accentFill: '#FFE14D',
    onAccentFill: '#000000',
    accentContainer: '#000000',
    inverseAccent: '#000000',
    divider: '#FFFFFF',
    outline: '#FFFFFF',
    error: '#FFB4B4',
    errorContainer: '#000000',
    pressed: '#FFFFFF40',
  },
};
