export const LOOP_SAMPLE_RATE_HZ = 22_050;

const PENTATONIC_SEMITONES = [0, 3, 5, 7, 10, 12, 15, 17];
const BASS_SEMITONES = [0, -4, 3, -2];
const STEPS_PER_BAR = 8;

function createRandom(seedText: string): () => number {
  let state = 1;
  for (const character of seedText) state = (state * 31 + character.charCodeAt(0)) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Adds a decaying sound at `startSecond`. Its tail wraps around, so the loop has no seam. */
function addSound(
  samples: Float32Array,
  startSecond: number,
  decaySeconds: number,
  getSample: (second: number) => number,
): void {
  const startIndex = Math.round(startSecond * LOOP_SAMPLE_RATE_HZ);
  for (let offset = 0; offset < decaySeconds * 5 * LOOP_SAMPLE_RATE_HZ; offset += 1) {
    const second = offset / LOOP_SAMPLE_RATE_HZ;
    const envelope = Math.min(1, second * 300) * Math.exp(-second / decaySeconds);
    samples[(startIndex + offset) % samples.length]! += envelope * getSample(second);
  }
}

function createTone(frequencyHz: number, amplitude: number): (second: number) => number {
  return (second) => {
    const phase = 2 * Math.PI * frequencyHz * second;
    return amplitude * (Math.sin(phase) + Math.sin(2 * phase) / 3 + Math.sin(4 * phase) / 6);
  };
}

/** Four bars of bass, melody and hi-hat, whose key, tempo and notes follow from `seedText`. */
export function synthesizeLoop(seedText: string): Float32Array<ArrayBuffer> {
  const getRandom = createRandom(seedText);
  const stepSeconds = 0.22 + getRandom() * 0.12;
  const rootHz = 220 * 2 ** (Math.floor(getRandom() * 7) / 12);
  const stepCount = BASS_SEMITONES.length * STEPS_PER_BAR;
  const samples = new Float32Array(Math.round(stepCount * stepSeconds * LOOP_SAMPLE_RATE_HZ));

  for (let step = 0; step < stepCount; step += 1) {
    const startSecond = step * stepSeconds;
    const semitone = PENTATONIC_SEMITONES[Math.floor(getRandom() * PENTATONIC_SEMITONES.length)]!;
    addSound(samples, startSecond, 0.22, createTone(rootHz * 2 ** (semitone / 12), 0.12));
    addSound(samples, startSecond, 0.06, () => (getRandom() - 0.5) * 0.07);
    if (step % 4 === 0) {
      const bassSemitone = BASS_SEMITONES[Math.floor(step / STEPS_PER_BAR)]!;
      addSound(samples, startSecond, 0.5, createTone((rootHz / 4) * 2 ** (bassSemitone / 12), 0.2));
    }
  }
  return samples;
}
