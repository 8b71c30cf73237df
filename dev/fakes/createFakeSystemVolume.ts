import { createEmitter } from '../../src/lib/createEmitter';
import type { SystemVolume, VolumeLevel } from '../../src/platform/SystemVolume';

const MAX_STEP = 15;

/** Calling `setStep` from a test stands for the phone's volume buttons. */
export function createFakeSystemVolume(): SystemVolume {
  const emitter = createEmitter<VolumeLevel>();
  let level: VolumeLevel = { step: 9, maxStep: MAX_STEP };
  return {
    getLevel: () => level,
    addLevelListener: emitter.addListener,
    setStep(step) {
      if (!Number.isInteger(step) || step < 0 || step > MAX_STEP) {
        throw new RangeError(`step=${step} is not an integer from 0 to ${MAX_STEP}`);
      }
      level = { step, maxStep: MAX_STEP };
      emitter.emitEvent(level);
    },
  };
}
