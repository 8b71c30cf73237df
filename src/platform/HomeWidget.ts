import type { Unsubscribe } from '../lib/createEmitter';

/** Colours in the form `#RRGGBB`. */
export interface WidgetPalette {
  background: string;
  /** Equal to `background` in the themes that draw no outline. */
  border: string;
  text: string;
  textSecondary: string;
  accent: string;
  accentFill: string;
  onAccentFill: string;
  artworkBackground: string;
}

/** Translated accessibility labels. */
export interface WidgetLabels {
  play: string;
  pause: string;
  previous: string;
  next: string;
  shuffle: string;
  openPlayer: string;
}

/** Everything that the widget draws. It is stored natively and outlives the process. */
export interface WidgetSnapshot {
  /** False in the nothing-played state, where every tap opens the app. */
  hasItem: boolean;
  title: string;
  subtitle: string;
  /** A `file://` URI, or empty without artwork. */
  artworkUri: string;
  isPlaying: boolean;
  isShuffleAvailable: boolean;
  isShuffleEnabled: boolean;
  labels: WidgetLabels;
  /** The palettes for the system's day and night modes; equal unless the theme follows it. */
  dayPalette: WidgetPalette;
  nightPalette: WidgetPalette;
}

/** The transport buttons send media keys, which arrive as remote commands of the audio player. */
export interface HomeWidget {
  /** Stores `snapshot` and redraws every placed widget. */
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  addShuffleListener(listener: () => void): Unsubscribe;
}
