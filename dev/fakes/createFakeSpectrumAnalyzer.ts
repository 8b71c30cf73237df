import type { SpectrumAnalyzer, SpectrumFrame } from '../../src/platform/SpectrumAnalyzer';

const BIN_COUNT = 512;
const BIN_WIDTH_HZ = 44_100 / (2 * BIN_COUNT);

export interface FakeSpectrumAnalyzer extends SpectrumAnalyzer {
  getOpenSessionCount(): number;
  getReadCount(): number;
  /** Later frames hold one full-scale bin at `frequencyHz`. The default is 1,000 Hz. */
  setToneFrequency(frequencyHz: number): void;
  /** Makes `openSession` and `readFrame` reject. */
  setFailing(isFailing: boolean): void;
}

export function createFakeSpectrumAnalyzer(): FakeSpectrumAnalyzer {
  let openSessionCount = 0;
  let readCount = 0;
  let toneFrequencyHz = 1000;
  let isFailing = false;

  function createToneFrame(): SpectrumFrame {
    const binLevels = new Uint8Array(BIN_COUNT);
    binLevels[Math.round(toneFrequencyHz / BIN_WIDTH_HZ)] = 255;
    return { binLevels, binWidthHz: BIN_WIDTH_HZ };
  }

  return {
    getOpenSessionCount: () => openSessionCount,
    getReadCount: () => readCount,
    setToneFrequency(frequencyHz) {
      toneFrequencyHz = frequencyHz;
    },
    setFailing(value) {
      isFailing = value;
    },
    async openSession() {
      if (isFailing) throw new Error('Cannot open the audio output stream');
      let isOpen = true;
      openSessionCount += 1;
      return {
        async readFrame() {
          if (!isOpen) throw new Error('readFrame was called on a closed session');
          if (isFailing) throw new Error('The player is not initialized');
          readCount += 1;
          return createToneFrame();
        },
        async close() {
          if (!isOpen) throw new Error('close was called on a closed session');
          isOpen = false;
          openSessionCount -= 1;
        },
      };
    },
  };
}
