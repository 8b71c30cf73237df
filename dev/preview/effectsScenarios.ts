import { EFFECT_TYPES } from '../../src/platform/AudioEffects';
import {
  createWebAudioSpectrumAnalyzer,
  type Waveform,
} from '../../src/platform/createWebAudioSpectrumAnalyzer';
import { TEN_BAND_LAYOUT } from '../fakes/createFakeAudioEffects';
import type { Scenario } from './Scenario';

const DEMO_PRESETS = [
  {
    id: 'car',
    name: 'Car',
    bandLevelsMb: [600, 300, -200, 200, 700],
    bassBoost: 450,
    virtualizer: 200,
  },
  {
    id: 'night',
    name: 'Night',
    bandLevelsMb: [-500, -100, 200, 100, -300],
    bassBoost: 0,
    virtualizer: 0,
  },
];

/** A 1 kHz sine at a sample rate that differs from that of the browser's context. */
function createToneWaveform(sampleCount: number): Waveform {
  const sampleRateHz = 32_000;
  const samples = Float32Array.from(
    { length: sampleCount },
    (_, index) => 0.25 * Math.sin((2 * Math.PI * 1000 * index) / sampleRateHz),
  );
  return { sampleRateHz, samples };
}

export const EFFECTS_SCENARIOS: Record<string, Scenario> = {
  presets: {
    async runCommands({ services: { effects } }) {
      effects.mergePresets(DEMO_PRESETS);
      await effects.selectPreset('car');
    },
  },
  'ten-bands': {
    configurePlatform: ({ audioEffects }) => audioEffects.setEqualizerLayout(TEN_BAND_LAYOUT),
  },
  'no-equalizer': {
    configurePlatform: ({ audioEffects }) => audioEffects.setFailingEffects(['equalizer']),
  },
  'no-virtualizer': {
    configurePlatform: ({ audioEffects }) => audioEffects.setFailingEffects(['virtualizer']),
  },
  'no-effects': {
    configurePlatform: ({ audioEffects }) => audioEffects.setFailingEffects(EFFECT_TYPES),
  },
  'test-tone': {
    configurePlatform({ spectrumAnalyzer }) {
      spectrumAnalyzer.openSession = createWebAudioSpectrumAnalyzer({
        createContext: () => new AudioContext(),
        getWaveform: createToneWaveform,
      }).openSession;
    },
  },
  'sleep-timer': {
    runCommands: ({ services }) => services.sleepTimer.startForMinutes(30),
  },
};
