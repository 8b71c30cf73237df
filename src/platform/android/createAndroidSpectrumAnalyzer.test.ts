import { NativeModules } from 'react-native';

import {
  createFakeNativeAudioApi,
  OUTPUT_START_DELAY_MS,
} from './testing/createFakeNativeAudioApi';

jest.mock('react-native-worklets', () => ({ createWorkletRuntime: jest.fn() }));
jest.useFakeTimers();

const audioApi = createFakeNativeAudioApi();
const getWaveform = jest.fn(async (sampleCount: number) => ({
  sampleRateHz: 44_100,
  samples: Array<number>(sampleCount).fill(0.5),
}));
Object.assign(NativeModules, {
  AudioAPIModule: audioApi.turboModule,
  TrackPlayer: { getWaveform },
});

// The library installs its native module on import, so the import follows the registration.
const { createAndroidSpectrumAnalyzer } = jest.requireActual<
  typeof import('./createAndroidSpectrumAnalyzer')
>('./createAndroidSpectrumAnalyzer');

async function openStartingSession() {
  const session = await createAndroidSpectrumAnalyzer().openSession();
  const context = audioApi.contexts[0]!;
  const getSources = () => context.nodes.filter((node) => node.type === 'source');
  return { session, context, getSources };
}

async function openSession() {
  const openedSession = await openStartingSession();
  jest.advanceTimersByTime(OUTPUT_START_DELAY_MS);
  return openedSession;
}

beforeEach(() => {
  audioApi.contexts.length = 0;
  audioApi.canStartOutput = true;
});

describe('createAndroidSpectrumAnalyzer', () => {
  it('connects a looping source through the analyser and a muted gain to the destination', async () => {
    const { session, getSources } = await openSession();
    await session.readFrame(50);
    const gain = { type: 'gain', gain: { value: 0 }, outputs: [{ type: 'destination' }] };
    expect(getSources()).toMatchObject([
      { loop: true, outputs: [{ type: 'analyser', fftSize: 1024, outputs: [gain] }] },
    ]);
  });

  it.each([
    [50, 4096],
    [100, 8192],
  ])('for intervalMs=%i loops %i samples at the rate of the context', async (intervalMs, count) => {
    const { session, getSources } = await openSession();
    await session.readFrame(intervalMs);
    expect(getSources()[0]?.buffer).toMatchObject({
      sampleRate: 48_000,
      samples: new Float32Array(count).fill(0.5),
    });
  });

  it('returns null for the first read, before any samples were analyzed', async () => {
    const { session } = await openSession();
    expect(await session.readFrame(50)).toBeNull();
  });

  it('derives the bin width from the sample rate of the player', async () => {
    const { session } = await openSession();
    await session.readFrame(50);
    expect(await session.readFrame(50)).toEqual({
      binLevels: new Uint8Array(512).fill(128),
      binWidthHz: 44_100 / 1024,
    });
  });

  it('stops the previous source on each read', async () => {
    const { session, getSources } = await openSession();
    await session.readFrame(50);
    await session.readFrame(50);
    expect(getSources().map((source) => source.playbackState)).toEqual(['stopped', 'started']);
  });

  it('returns null and creates no source while the output is starting', async () => {
    const { session, getSources } = await openStartingSession();
    expect(await session.readFrame(50)).toBeNull();
    expect(getSources()).toEqual([]);
  });

  it('returns frames again after the output has restarted', async () => {
    const { session, context } = await openSession();
    await session.readFrame(50);
    context.state = 'suspended';
    await session.readFrame(50);
    context.state = 'running';
    expect(await session.readFrame(50)).not.toBeNull();
  });

  it('rejects once the output has been suspended for more than 2 s', async () => {
    const { session, context } = await openSession();
    context.state = 'suspended';
    await session.readFrame(2000);
    await expect(session.readFrame(50)).rejects.toThrow('state=suspended');
  });

  it('creates no worklet runtime for a session', async () => {
    await openSession();
    expect(jest.requireMock('react-native-worklets').createWorkletRuntime).not.toHaveBeenCalled();
  });

  it('closes a context that does not start', async () => {
    audioApi.canStartOutput = false;
    await expect(openSession()).rejects.toThrow('Failed to resume');
    expect(audioApi.contexts[0]?.state).toBe('closed');
  });

  it('closes the context with the session', async () => {
    const { session, context } = await openSession();
    await session.close();
    expect(context.state).toBe('closed');
  });
});
