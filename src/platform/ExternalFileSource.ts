import type { Unsubscribe } from '../lib/createEmitter';

/** Files that another app opens with this one. */
export interface ExternalFileSource {
  /** Reports each file once, including the one that started the app. */
  addFileListener(listener: (uri: string) => void): Unsubscribe;
}
