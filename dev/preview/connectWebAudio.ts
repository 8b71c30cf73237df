import type { SystemVolume } from '../../src/platform/SystemVolume';
import { LOOP_SAMPLE_RATE_HZ, synthesizeLoop } from '../demo/synthesizeLoop';
import type { FakeAudioPlayer } from '../fakes/FakeAudioPlayer';

export interface WebAudioOutput {
  getWaveform(sampleCount: number): { sampleRateHz: number; samples: Float32Array<ArrayBuffer> };
}

/** A larger difference between the fake player and the audio is a seek. */
const MAX_DRIFT_MS = 250;

/** Makes the fake player audible: each URI plays a synthesized loop. */
export function connectWebAudio(player: FakeAudioPlayer, volume: SystemVolume): WebAudioOutput {
  let graph: { context: AudioContext; gainNode: GainNode } | undefined;
  let loop = { uri: '', samples: new Float32Array(1) };
  let playing: { source: AudioBufferSourceNode; uri: string; originTimeMs: number } | undefined;

  // Created on the first play, since a browser allows audio only after a user gesture.
  function createGraph(): NonNullable<typeof graph> {
    const context = new AudioContext();
    const gainNode = new GainNode(context);
    gainNode.connect(context.destination);
    return { context, gainNode };
  }

  function startSource(uri: string, positionMs: number): void {
    const { context, gainNode } = (graph ??= createGraph());
    if (loop.uri !== uri) loop = { uri, samples: synthesizeLoop(uri) };
    const buffer = context.createBuffer(1, loop.samples.length, LOOP_SAMPLE_RATE_HZ);
    buffer.copyToChannel(loop.samples, 0);
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    source.connect(gainNode);
    source.start(0, (positionMs / 1000) % buffer.duration);
    playing = { source, uri, originTimeMs: Date.now() - positionMs };
    void context.resume();
  }

  function followPlayer(): void {
    const { activeUri, isPlaying, isLiveStream, positionMs, gain } = player.getOutput();
    const driftMs = playing && !isLiveStream ? Date.now() - playing.originTimeMs - positionMs : 0;
    if (!isPlaying || playing?.uri !== activeUri || Math.abs(driftMs) > MAX_DRIFT_MS) {
      playing?.source.stop();
      playing = undefined;
      if (isPlaying && activeUri) startSource(activeUri, positionMs);
    }
    const { step, maxStep } = volume.getLevel();
    if (graph) graph.gainNode.gain.value = (gain * step) / maxStep;
  }

  player.addOutputListener(followPlayer);
  volume.addLevelListener(followPlayer);

  return {
    getWaveform(sampleCount) {
      const elapsedMs = playing ? Date.now() - playing.originTimeMs : 0;
      const startIndex = Math.round((elapsedMs / 1000) * LOOP_SAMPLE_RATE_HZ);
      const samples = Float32Array.from({ length: sampleCount }, (_, offset) =>
        playing ? loop.samples[(startIndex + offset) % loop.samples.length]! : 0,
      );
      return { sampleRateHz: LOOP_SAMPLE_RATE_HZ, samples };
    },
  };
}
