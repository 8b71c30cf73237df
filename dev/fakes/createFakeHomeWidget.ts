import { createEmitter } from '../../src/lib/createEmitter';
import type { HomeWidget, WidgetSnapshot } from '../../src/platform/HomeWidget';

export interface FakeHomeWidget extends HomeWidget {
  /** The stored snapshot, or null before the first write. */
  getSnapshot(): WidgetSnapshot | null;
  getWriteCount(): number;
  setWriteFailure(shouldFail: boolean): void;
  pressShuffle(): void;
}

export function createFakeHomeWidget(): FakeHomeWidget {
  const shuffleEmitter = createEmitter();
  let storedSnapshot: WidgetSnapshot | null = null;
  let writeCount = 0;
  let shouldFailWrites = false;
  return {
    async writeSnapshot(snapshot) {
      if (shouldFailWrites) throw new Error('writeSnapshot failed: shouldFailWrites=true');
      storedSnapshot = snapshot;
      writeCount += 1;
    },
    addShuffleListener: shuffleEmitter.addListener,
    getSnapshot: () => storedSnapshot,
    getWriteCount: () => writeCount,
    setWriteFailure(shouldFail) {
      shouldFailWrites = shouldFail;
    },
    pressShuffle: () => shuffleEmitter.emitEvent(),
  };
}
