import type { PlaybackContext } from '../PlaybackDependencies';
import type { QueueItem } from '../queue/Queue';

export interface AudioSource {
  uri: string;
  isHls: boolean;
}

export type SourceResult = AudioSource | 'pending' | 'failed';

/** Finds what the native player opens for one item at a time, which can take seconds. */
export interface SourceLoader {
  /**
   * Starts the lookup when `item` or the session's `loadId` is new, and otherwise returns its state.
   * The cache copy of `retainedTrackId` is kept.
   */
  getSource(item: QueueItem, retainedTrackId: string | undefined): SourceResult;
  cancelRequest(): void;
}

interface SourceRequest {
  item: QueueItem;
  loadId: number;
  abortController: AbortController;
  result: SourceResult;
}

export function createSourceLoader(context: PlaybackContext, onChange: () => void): SourceLoader {
  const { session, library, resolveStream } = context;
  let request: SourceRequest | undefined;

  async function findSource(
    { item, abortController }: SourceRequest,
    retainedTrackId: string | undefined,
  ): Promise<SourceResult> {
    if (item.kind === 'station') {
      const { url, isHls } = await resolveStream(item.station.streamUrl, abortController.signal);
      return { uri: url, isHls };
    }
    if (library.getTrack(item.trackId).isMissing) return 'failed';
    const uri = await library.getPlayableUri(item.trackId, retainedTrackId);
    void library.loadArtwork(item.trackId, 'large').then(onChange);
    return uri ? { uri, isHls: false } : 'failed';
  }

  async function runRequest(newRequest: SourceRequest, retainedTrackId?: string): Promise<void> {
    newRequest.result = await findSource(newRequest, retainedTrackId).catch(() => 'failed');
    if (request === newRequest) onChange();
  }

  function cancelRequest(): void {
    if (request?.result === 'pending') request.abortController.abort();
    request = undefined;
  }

  return {
    cancelRequest,
    getSource(item, retainedTrackId) {
      const { loadId } = session.getState();
      if (request?.item !== item || request.loadId !== loadId) {
        cancelRequest();
        request = { item, loadId, abortController: new AbortController(), result: 'pending' };
        void runRequest(request, retainedTrackId);
      }
      return request.result;
    },
  };
}
