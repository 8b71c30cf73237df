import type { Translator } from '../../i18n/Translator';
import type { WidgetPalette, WidgetSnapshot } from '../../platform/HomeWidget';
import { type ColorSettings, resolveThemeColors } from '../../theme/resolveThemeColors';
import type { PlaybackState } from '../playback/PlaybackService';

export interface WidgetSources {
  playbackState: Pick<PlaybackState, 'nowPlaying' | 'isPlayIntended' | 'isShuffled'>;
  artworkUri: string;
  colorSettings: ColorSettings;
  translate: Translator['translate'];
}

function createWidgetPalette(colorSettings: ColorSettings, isSystemDark: boolean): WidgetPalette {
  const colors = resolveThemeColors(colorSettings, isSystemDark);
  return {
    background: colors.surface,
    border: colorSettings.theme === 'highContrast' ? colors.outline : colors.surface,
    text: colors.text,
    textSecondary: colors.textSecondary,
    accent: colors.accent,
    accentFill: colors.accentFill,
    onAccentFill: colors.onAccentFill,
    artworkBackground: colors.surfaceVariant,
  };
}

export function createWidgetSnapshot(sources: WidgetSources): WidgetSnapshot {
  const { playbackState, artworkUri, colorSettings, translate } = sources;
  const { nowPlaying, isPlayIntended, isShuffled } = playbackState;
  return {
    hasItem: nowPlaying !== null,
    title: nowPlaying ? nowPlaying.title : translate('widget.emptyTitle'),
    subtitle: nowPlaying ? (nowPlaying.artist ?? '') : translate('widget.emptySubtitle'),
    artworkUri,
    isPlaying: isPlayIntended,
    isShuffleAvailable: nowPlaying?.kind === 'track',
    isShuffleEnabled: isShuffled,
    labels: {
      play: translate('common.play'),
      pause: translate('common.pause'),
      previous: translate('common.previous'),
      next: translate('common.next'),
      shuffle: translate(isShuffled ? 'widget.disableShuffle' : 'widget.enableShuffle'),
      openPlayer: translate('widget.openPlayer'),
    },
    dayPalette: createWidgetPalette(colorSettings, false),
    nightPalette: createWidgetPalette(colorSettings, true),
  };
}
