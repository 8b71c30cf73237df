import type { Unsubscribe } from '../../lib/createEmitter';

export interface SpectrumConsumer {
  /** The number of logarithmically spaced bands in a frame. */
  bandCount: number;
  /** The minimum time between two frames. */
  intervalMs: number;
  /** Whether frames continue while the app is in the background. */
  runsInBackground: boolean;
  /** Receives one level from 0 to 255 a band, lowest frequency first. */
  onFrame(bandLevels: number[]): void;
  /** Called when frames stop, for example on pause. */
  onIdle?(): void;
}

export interface SpectrumService {
  /** The analyzer runs only during playback, and only while a consumer needs frames. */
  addConsumer(consumer: SpectrumConsumer): Unsubscribe;
}
