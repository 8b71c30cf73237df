import type { Unsubscribe } from '../lib/createEmitter';

/** The media volume in the system's integer steps, from 0 to `maxStep`. */
export interface VolumeLevel {
  step: number;
  maxStep: number;
}

export interface SystemVolume {
  getLevel(): VolumeLevel;
  setStep(step: number): void;
  addLevelListener(listener: (level: VolumeLevel) => void): Unsubscribe;
}
