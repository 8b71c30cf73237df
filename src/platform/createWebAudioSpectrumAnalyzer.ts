import type { SpectrumAnalyzer, SpectrumSession } from './SpectrumAnalyzer';

const FFT_SIZE = 1024;
const MIN_DECIBELS = -90;
const MAX_DECIBELS = -20;
const OUTPUT_START_TIMEOUT_MS = 2000;

export interface Waveform {
  sampleRateHz: number;
  /** Mono samples from -1 to 1. */
  samples: ArrayLike<number>;
}

interface GraphNode {
  connect(destination: object): unknown;
}

interface SourceNode extends GraphNode {
  buffer: object | null;
  loop: boolean;
  start(): void;
  stop(): void;
}

/** The part of the Web Audio API's AudioContext that the analyzer uses. */
export interface AnalyzerContext {
  readonly state: string;
  readonly sampleRate: number;
  readonly destination: object;
  resume(): Promise<void>;
  close(): Promise<void>;
  createAnalyser(): GraphNode & {
    fftSize: number;
    minDecibels: number;
    maxDecibels: number;
    smoothingTimeConstant: number;
    getByteFrequencyData(binLevels: Uint8Array<ArrayBuffer>): void;
  };
  createGain(): GraphNode & { gain: { value: number } };
  createBufferSource(): SourceNode;
  createBuffer(
    channelCount: number,
    sampleCount: number,
    sampleRateHz: number,
  ): { copyToChannel(samples: Float32Array<ArrayBuffer>, channelIndex: number): void };
}

interface Dependencies {
  createContext: () => AnalyzerContext;
  getWaveform: (sampleCount: number) => Waveform | Promise<Waveform>;
}

/**
 * An AnalyserNode receives only its own graph, so each read loops the player's latest samples
 * through it: buffer source → analyser → muted gain → destination.
 */
export function createWebAudioSpectrumAnalyzer(dependencies: Dependencies): SpectrumAnalyzer {
  return {
    async openSession() {
      const context = dependencies.createContext();
      try {
        await context.resume();
        return createSession(context, dependencies.getWaveform);
      } catch (error) {
        await context.close();
        throw error;
      }
    },
  };
}

/** The buffer outlasts the interval, so that the FFT window does not span the loop point. */
function getSampleCount(intervalMs: number): number {
  return intervalMs <= 50 ? 4096 : 8192;
}

function createSession(
  context: AnalyzerContext,
  getWaveform: Dependencies['getWaveform'],
): SpectrumSession {
  const analyser = context.createAnalyser();
  analyser.fftSize = FFT_SIZE;
  analyser.minDecibels = MIN_DECIBELS;
  analyser.maxDecibels = MAX_DECIBELS;
  analyser.smoothingTimeConstant = 0;

  // The analyser processes no audio unless it has a path to the destination.
  const mutedGain = context.createGain();
  mutedGain.gain.value = 0;
  analyser.connect(mutedGain);
  mutedGain.connect(context.destination);

  const binLevels = new Uint8Array(FFT_SIZE / 2);
  let suspendedDurationMs = 0;
  let current: { source: SourceNode; sampleRateHz: number } | null = null;

  function replaceSource({ samples, sampleRateHz }: Waveform): void {
    // At the context's rate the samples are not resampled, so bins follow the waveform's rate.
    const buffer = context.createBuffer(1, samples.length, context.sampleRate);
    buffer.copyToChannel(new Float32Array(samples), 0);
    const source = context.createBufferSource();
    source.buffer = buffer;
    source.loop = true;
    source.connect(analyser);
    // react-native-audio-api frees a stopped source, but retains a disconnected one.
    current?.source.stop();
    source.start();
    current = { source, sampleRateHz };
  }

  return {
    async readFrame(intervalMs) {
      const waveform = await getWaveform(getSampleCount(intervalMs));
      // On Android the output starts some time after `resume` resolves, and restarts after a route
      // change. Creating nodes meanwhile would eventually block react-native-audio-api.
      if (context.state !== 'running') {
        suspendedDurationMs += intervalMs;
        if (suspendedDurationMs <= OUTPUT_START_TIMEOUT_MS) return null;
        throw new Error(
          `AudioContext has state=${context.state} after timeoutMs=${OUTPUT_START_TIMEOUT_MS}`,
        );
      }
      suspendedDurationMs = 0;
      const analyzed = current;
      analyser.getByteFrequencyData(binLevels);
      replaceSource(waveform);
      return analyzed && { binLevels, binWidthHz: analyzed.sampleRateHz / FFT_SIZE };
    },
    close: () => context.close(),
  };
}
