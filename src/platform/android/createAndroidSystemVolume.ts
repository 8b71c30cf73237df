import { getNativeSystemVolume } from '../../../modules/system-controls/SystemVolumeModule';
import type { SystemVolume } from '../SystemVolume';

export function createAndroidSystemVolume(): SystemVolume {
  const nativeVolume = getNativeSystemVolume();
  return {
    getLevel: () => nativeVolume.getLevel(),
    setStep: (step) => nativeVolume.setStep(step),
    addLevelListener(listener) {
      const subscription = nativeVolume.addListener('onLevelChange', listener);
      return () => subscription.remove();
    },
  };
}
