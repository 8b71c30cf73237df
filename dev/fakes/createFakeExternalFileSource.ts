import { createEmitter } from '../../src/lib/createEmitter';
import type { ExternalFileSource } from '../../src/platform/ExternalFileSource';

export interface FakeExternalFileSource extends ExternalFileSource {
  /** Without a listener, the file is held for the first one, as on a cold start. */
  openFile(uri: string): void;
}

export function createFakeExternalFileSource(): FakeExternalFileSource {
  const emitter = createEmitter<string>();
  let heldUri: string | undefined;
  return {
    openFile(uri) {
      if (emitter.getListenerCount() > 0) emitter.emitEvent(uri);
      else heldUri = uri;
    },
    addFileListener(listener) {
      if (heldUri) listener(heldUri);
      heldUri = undefined;
      return emitter.addListener(listener);
    },
  };
}
