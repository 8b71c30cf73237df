export interface SpectrumFrame {
  /** One FFT magnitude a bin, on a decibel scale from 0 to 255. Valid until the next read. */
  binLevels: Uint8Array;
  /** Bin `index` is centred on `index * binWidthHz`. */
  binWidthHz: number;
}

/** Holds an audio output stream until it is closed. */
export interface SpectrumSession {
  /**
   * Resolves to the spectrum of the player's output, or to null while none is available.
   * `intervalMs` is the expected time until the next read.
   */
  readFrame(intervalMs: number): Promise<SpectrumFrame | null>;
  close(): Promise<void>;
}

export interface SpectrumAnalyzer {
  openSession(): Promise<SpectrumSession>;
}
