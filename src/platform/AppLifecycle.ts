import type { Unsubscribe } from '../lib/createEmitter';

export interface AppLifecycle {
  isForeground(): boolean;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
}
