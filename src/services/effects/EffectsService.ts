import type { EffectsPreset } from './EffectsPreset';

export interface EffectsService {
  restoreState(): Promise<void>;
  /** The user's presets, without Flat. */
  getPresets(): readonly EffectsPreset[];
  /** Whether the presets can be stored. */
  isWritable(): boolean;
  /**
   * Adds presets synchronously and deletes none. A preset equal to an existing one is skipped; one
   * whose name is taken gets a numbered name. Throws a RangeError, and changes nothing, when the
   * total would exceed `MAX_PRESET_COUNT`.
   */
  mergePresets(presets: readonly EffectsPreset[]): { addedCount: number; saved: Promise<boolean> };
}
