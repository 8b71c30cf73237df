import { createWebAudioSpectrumAnalyzer } from '../../src/platform/createWebAudioSpectrumAnalyzer';
import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { addDemoLibrary } from '../demo/demoLibrary';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { connectWebAudio } from './connectWebAudio';
import { createBrowserScheduler } from './createBrowserScheduler';
import { createDomKeyboardInput } from './createDomKeyboardInput';
import type { PreviewPlatform } from './Scenario';

/** The fakes with the demo library, made audible and given the browser's keyboard. */
export function createPreviewPlatform(): PreviewPlatform {
  const platform = createFakePlatform(createBrowserScheduler());
  addDemoLibrary(platform.mediaLibrary);
  platform.systemInfo.state.systemLanguageTags = [...navigator.languages];

  const { getWaveform } = connectWebAudio(platform.audioPlayer, platform.systemVolume);
  const browserAdapters: Partial<PlatformAdapters> = {
    keyboardInput: createDomKeyboardInput(),
    spectrumAnalyzer: createWebAudioSpectrumAnalyzer({
      createContext: () => new AudioContext(),
      getWaveform,
    }),
  };
  return Object.assign(platform, browserAdapters);
}
