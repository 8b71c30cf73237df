import type { StoreApi } from 'zustand/vanilla';

import type { EffectType, EqualizerLayout, StrengthEffectType } from '../../platform/AudioEffects';
import type { EffectsPreset } from './EffectsPreset';
import type { EffectsSettings } from './EffectsSettings';

export interface EffectsState {
  /** True once the stored state is restored and the device's effects are known. */
  isReady: boolean;
  /** With an `equalizerLayout`, `bandLevelsMb` holds one level for each of its bands. */
  settings: EffectsSettings;
  presets: readonly EffectsPreset[];
  equalizerLayout: EqualizerLayout | null;
  isAvailable: Record<EffectType, boolean>;
}

/** Selecting a preset or changing a level also turns the effects on. */
export interface EffectsService {
  store: StoreApi<EffectsState>;
  restoreState(): Promise<void>;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Applies the level without storing it. Call `saveLevels` when the gesture ends. */
  setBandLevel(bandIndex: number, levelMb: number): void;
  /** Applies the strength without storing it. Call `saveLevels` when the gesture ends. */
  setStrength(effectType: StrengthEffectType, strength: number): void;
  saveLevels(): Promise<void>;
  /** Accepts the id of a user's preset or `FLAT_PRESET_ID`. */
  selectPreset(presetId: string): Promise<void>;
  /** Stores the current levels. Rejects on an invalid name or past `MAX_PRESET_COUNT`. */
  createPreset(name: string): Promise<void>;
  renamePreset(presetId: string, name: string): Promise<void>;
  /** Keeps the current levels and shows a notice with Undo. */
  deletePreset(presetId: string): Promise<void>;
  /** Queries the device again and retries every effect that failed. */
  retryEffects(): Promise<void>;
  /** The user's presets, without Flat. */
  getPresets(): readonly EffectsPreset[];
  /** Whether the presets can be stored. */
  isWritable(): boolean;
  /**
   * Adds presets synchronously and deletes none. A preset that already exists is skipped; one whose
   * name is taken gets a numbered name. Throws a RangeError, and changes nothing, when the total
   * would exceed `MAX_PRESET_COUNT`.
   */
  mergePresets(presets: readonly EffectsPreset[]): { addedCount: number; saved: Promise<boolean> };
}
