import { z } from 'zod';

import { LANGUAGES } from '../../i18n/languages';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'highContrast'] as const;
export const TRACK_SORT_ORDERS = ['trackOrder', 'fileName', 'title', 'newest'] as const;
export const RADIO_TABS = ['search', 'favourites', 'custom'] as const;
export const TEXT_SCALE_RANGE = { minimum: 1, maximum: 2 };
export const FADE_IN_RANGE_MS = { minimum: 500, maximum: 5000 };

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  /** null selects the theme's own accent. */
  accentColor: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable(),
  dyslexiaFont: z.boolean(),
  textScale: z.number().min(TEXT_SCALE_RANGE.minimum).max(TEXT_SCALE_RANGE.maximum),
  controlsBottom: z.boolean(),
  fadeInEnabled: z.boolean(),
  fadeInMs: z.number().min(FADE_IN_RANGE_MS.minimum).max(FADE_IN_RANGE_MS.maximum),
  /** null follows the system. */
  language: z.enum(LANGUAGES).nullable(),
  analyzerVisible: z.boolean(),
  showFileNames: z.boolean(),
  radioTab: z.enum(RADIO_TABS),
  /** Directory ids have the form `volumeId/directoryPath`. */
  hiddenDirectoryIds: z.array(z.string()),
  /** By directory id; an absent directory uses `trackOrder`. */
  trackSortOrders: z.record(z.string(), z.enum(TRACK_SORT_ORDERS)),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemePreference = Settings['theme'];
export type RadioTab = Settings['radioTab'];
export type TrackSortOrder = (typeof TRACK_SORT_ORDERS)[number];

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  accentColor: null,
  dyslexiaFont: false,
  textScale: 1,
  controlsBottom: true,
  fadeInEnabled: true,
  fadeInMs: 1000,
  language: null,
  analyzerVisible: true,
  showFileNames: false,
  radioTab: 'search',
  hiddenDirectoryIds: [],
  trackSortOrders: {},
};
