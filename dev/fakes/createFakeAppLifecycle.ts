import { createEmitter } from '../../src/lib/createEmitter';
import type { AppLifecycle } from '../../src/platform/AppLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    addForegroundListener: emitter.addListener,
    setForeground(value) {
      isForeground = value;
      emitter.emitEvent(value);
    },
  };
}
