import { AudioContext } from 'react-native-audio-api';

import { createWebAudioSpectrumAnalyzer } from '../createWebAudioSpectrumAnalyzer';
import type { SpectrumAnalyzer } from '../SpectrumAnalyzer';
import { getNativeTrackPlayer } from './nativeTrackPlayer';

export function createAndroidSpectrumAnalyzer(): SpectrumAnalyzer {
  return createWebAudioSpectrumAnalyzer({
    createContext: () => new AudioContext(),
    getWaveform: (sampleCount) => getNativeTrackPlayer().getWaveform(sampleCount),
  });
}
