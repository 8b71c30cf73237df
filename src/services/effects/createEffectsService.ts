import { createStore } from 'zustand/vanilla';

import { clampNumber } from '../../lib/clampNumber';
import { type AudioEffects, MAX_EFFECT_STRENGTH } from '../../platform/AudioEffects';
import type { AudioPlayer } from '../../platform/AudioPlayer';
import type { NoticeService } from '../notices/createNoticeService';
import type { PlaybackService } from '../playback/PlaybackService';
import type { StorageService } from '../storage/StorageService';
import { createEffectsSynchronizer } from './createEffectsSynchronizer';
import {
  type EffectsPreset,
  effectsPresetsSchema,
  FLAT_LEVELS,
  FLAT_PRESET_ID,
  MAX_PRESET_COUNT,
} from './EffectsPreset';
import type { EffectsService, EffectsState } from './EffectsService';
import {
  DEFAULT_EFFECTS_SETTINGS,
  type EffectsSettings,
  effectsSettingsSchema,
} from './EffectsSettings';
import { fitBandLevels } from './fitBandLevels';
import { assertValidPresetName, getLevels, insertPresets } from './presetEdits';
import { probeEffects } from './probeEffects';

interface Dependencies {
  audioEffects: AudioEffects;
  audioPlayer: Pick<AudioPlayer, 'getAudioSessionId'>;
  notices: NoticeService;
  playback: Pick<PlaybackService, 'store'>;
  storage: StorageService;
}

export function createEffectsService(dependencies: Dependencies): EffectsService {
  const { audioEffects, audioPlayer, notices, playback, storage } = dependencies;
  const store = createStore<EffectsState>(() => ({
    isReady: false,
    settings: DEFAULT_EFFECTS_SETTINGS,
    presets: [],
    equalizerLayout: null,
    isAvailable: { equalizer: false, bassBoost: false, virtualizer: false },
  }));
  const settingsRecord = storage.defineRecord({
    name: 'effects',
    formatVersion: 1,
    schema: effectsSettingsSchema,
    getData: () => store.getState().settings,
  });
  const presetsRecord = storage.defineRecord<readonly EffectsPreset[]>({
    name: 'effectsPresets',
    formatVersion: 1,
    schema: effectsPresetsSchema,
    getData: () => store.getState().presets,
  });

  let audioSessionId: number | null = null;
  let markRestored: () => void;
  const restoration = new Promise<void>((resolve) => (markRestored = resolve));

  const synchronizeEffects = createEffectsSynchronizer({
    audioEffects,
    getTarget: () => ({ ...store.getState(), audioSessionId }),
    onEffectFailure: (effectType) =>
      store.setState(({ isAvailable }) => ({
        isAvailable: { ...isAvailable, [effectType]: false },
      })),
  });

  async function refreshAudioSession(): Promise<void> {
    if (!store.getState().settings.isEnabled) return;
    // The player's setup can fail in the background; the id is read again when playback starts.
    const previousId = audioSessionId;
    audioSessionId = await audioPlayer.getAudioSessionId().catch(() => previousId);
    if (previousId && audioSessionId !== previousId) await refreshCapabilities();
    synchronizeEffects();
  }

  async function refreshCapabilities(): Promise<void> {
    store.setState(await probeEffects(audioEffects));
    updateSettings({});
  }

  function updateSettings(changes: Partial<EffectsSettings>): void {
    const { settings: previous, equalizerLayout } = store.getState();
    const settings = { ...previous, ...changes };
    if (equalizerLayout) {
      settings.bandLevelsMb = fitBandLevels(settings.bandLevelsMb, equalizerLayout);
    }
    store.setState({ settings });
    synchronizeEffects();
    if (settings.isEnabled && !previous.isEnabled) void refreshAudioSession();
  }

  function adjustLevels(changes: Partial<EffectsSettings>): void {
    if (!store.getState().isReady) return;
    updateSettings({ ...changes, isEnabled: true, currentPresetId: null });
  }

  async function saveSettings(changes: Partial<EffectsSettings>): Promise<void> {
    updateSettings(changes);
    await settingsRecord.saveData();
  }

  function savePresets(presets: readonly EffectsPreset[]): Promise<boolean> {
    store.setState({ presets });
    return presetsRecord.saveData();
  }

  function undoDeletion(preset: EffectsPreset, index: number): void {
    const { presets } = store.getState();
    if (presets.length >= MAX_PRESET_COUNT) return;
    void savePresets(insertPresets(presets, [preset], index));
  }

  playback.store.subscribe((state, previous) => {
    const hasChanged =
      state.status !== previous.status || state.currentItemId !== previous.currentItemId;
    if (hasChanged && state.status === 'playing') void refreshAudioSession();
  });

  return {
    store,
    getPresets: () => store.getState().presets,
    isWritable: presetsRecord.isWritable,
    retryEffects: refreshCapabilities,

    async restoreState() {
      const settings = await settingsRecord.readData();
      store.setState({ presets: (await presetsRecord.readData()) ?? [] });
      await refreshCapabilities();
      updateSettings(settings ?? {});
      store.setState({ isReady: true });
      markRestored();
    },

    async setEnabled(isEnabled) {
      await restoration;
      await saveSettings({ isEnabled });
    },

    setBandLevel(bandIndex, levelMb) {
      const { bandLevelsMb } = store.getState().settings;
      if (bandLevelsMb[bandIndex] === levelMb) return;
      adjustLevels({
        bandLevelsMb: bandLevelsMb.map((level, index) => (index === bandIndex ? levelMb : level)),
      });
    },

    setStrength(effectType, strength) {
      adjustLevels({ [effectType]: clampNumber(Math.round(strength), 0, MAX_EFFECT_STRENGTH) });
    },

    async saveLevels() {
      await restoration;
      await settingsRecord.saveData();
    },

    async selectPreset(presetId) {
      await restoration;
      const levels =
        presetId === FLAT_PRESET_ID
          ? FLAT_LEVELS
          : store.getState().presets.find((preset) => preset.id === presetId);
      if (!levels) return;
      await saveSettings({ ...getLevels(levels), isEnabled: true, currentPresetId: presetId });
    },

    async createPreset(name) {
      await restoration;
      const { presets, settings } = store.getState();
      assertValidPresetName(name, presets);
      const preset = { ...getLevels(settings), id: Math.random().toString(36).slice(2), name };
      void savePresets(insertPresets(presets, [preset], presets.length));
      await saveSettings({ currentPresetId: preset.id });
    },

    async renamePreset(presetId, name) {
      await restoration;
      const { presets } = store.getState();
      const otherPresets = presets.filter((preset) => preset.id !== presetId);
      assertValidPresetName(name, otherPresets);
      await savePresets(
        presets.map((preset) =>
          preset.id === presetId ? { ...preset, name: name.trim() } : preset,
        ),
      );
    },

    async deletePreset(presetId) {
      await restoration;
      const { presets } = store.getState();
      const index = presets.findIndex((preset) => preset.id === presetId);
      const preset = presets[index];
      if (!preset) return;
      notices.showNotice({
        messageKey: 'effects.presetDeleted',
        params: { name: preset.name },
        action: { labelKey: 'common.undo', onPress: () => undoDeletion(preset, index) },
      });
      await savePresets(presets.filter((other) => other !== preset));
    },

    mergePresets(additions) {
      const { presets } = store.getState();
      const merged = insertPresets(presets, additions, presets.length);
      return { addedCount: merged.length - presets.length, saved: savePresets(merged) };
    },
  };
}
