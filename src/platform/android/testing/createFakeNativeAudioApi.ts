const CONTEXT_SAMPLE_RATE_HZ = 48_000;
export const OUTPUT_START_DELAY_MS = 100;

interface FakeNativeNode {
  type: string;
  outputs: FakeNativeNode[];
  [property: string]: unknown;
}

export interface FakeNativeAudioContext {
  state: string;
  nodes: FakeNativeNode[];
}

export interface FakeNativeAudioApi {
  contexts: FakeNativeAudioContext[];
  /** While false, `resume` rejects, as when no output stream opens. */
  canStartOutput: boolean;
  /** Register this as the TurboModule `AudioAPIModule`. */
  turboModule: { install(): boolean; getDevicePreferredSampleRate(): number };
}

function createAudioParam(): object {
  return { value: 1, setValueAtTime() {}, checkCurveExclusion: () => ({ status: 'success' }) };
}

function createAudioBuffer(numberOfChannels: number, length: number, sampleRate: number): object {
  const samples = new Float32Array(length);
  return {
    numberOfChannels,
    length,
    sampleRate,
    samples,
    getChannelData: () => samples,
    copyToChannel: (source: Float32Array) => samples.set(source),
  };
}

/** Fakes the JSI objects of react-native-audio-api. They record the graph and process no audio. */
export function createFakeNativeAudioApi(): FakeNativeAudioApi {
  function createAudioContext(sampleRate: number): FakeNativeAudioContext {
    const nodes: FakeNativeNode[] = [];
    function createNode(type: string, properties: object = {}): FakeNativeNode {
      const node: FakeNativeNode = {
        type,
        outputs: [],
        connect: (output: FakeNativeNode) => node.outputs.push(output),
        setBuffer: (buffer: object) => (node.buffer = buffer),
        start: () => (node.playbackState = 'started'),
        stop: () => (node.playbackState = 'stopped'),
        ...properties,
      };
      nodes.push(node);
      return node;
    }

    const context = {
      sampleRate,
      nodes,
      state: 'suspended',
      currentTime: 0,
      destination: createNode('destination'),
      createGain: () => createNode('gain', { gain: createAudioParam() }),
      createBufferSource: () =>
        createNode('source', { detune: createAudioParam(), playbackRate: createAudioParam() }),
      createAnalyser: () =>
        createNode('analyser', {
          minDecibels: -100,
          maxDecibels: -30,
          getByteFrequencyData: (binLevels: Uint8Array) => binLevels.fill(128),
        }),
      async resume() {
        if (!fake.canStartOutput) throw new Error('Failed to resume audio context.');
        // Oboe starts its stream asynchronously, and `state` follows the stream.
        setTimeout(() => {
          if (context.state === 'suspended') context.state = 'running';
        }, OUTPUT_START_DELAY_MS);
      },
      close: async () => void (context.state = 'closed'),
    };
    fake.contexts.push(context);
    return context;
  }

  const fake: FakeNativeAudioApi = {
    contexts: [],
    canStartOutput: true,
    turboModule: {
      getDevicePreferredSampleRate: () => CONTEXT_SAMPLE_RATE_HZ,
      install() {
        Object.assign(globalThis, { createAudioContext, createAudioBuffer });
        return true;
      },
    },
  };
  return fake;
}
