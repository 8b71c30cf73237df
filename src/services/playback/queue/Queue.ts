import type { Station } from '../../radio/Station';

export const MAX_QUEUE_LENGTH = 200_000;

/** `id` identifies the item within the queue, since a track can appear twice. */
export type QueueItem =
  | { id: number; kind: 'track'; trackId: string }
  | { id: number; kind: 'station'; station: Station };

export const QUEUE_SOURCE_KINDS = [
  'directory',
  'playlist',
  'all',
  'search',
  'radio',
  'external',
] as const;

/** Where the queue came from, for the Player's "Playing from" label. */
export interface QueueSource {
  kind: (typeof QUEUE_SOURCE_KINDS)[number];
  /** The directory or playlist id. */
  id?: string;
  /** The directory or playlist name, the search query, or the name of the station list. */
  name?: string;
}

export type RepeatMode = 'off' | 'all' | 'one';

export interface Queue {
  /** In play order. */
  items: readonly QueueItem[];
  /** The same items in their original order while shuffle is on, otherwise null. */
  unshuffledItems: readonly QueueItem[] | null;
  /** An index into `items`; -1 when `items` is empty. */
  currentIndex: number;
  source: QueueSource | null;
  /** True once the user has added, moved or removed an item. */
  isEdited: boolean;
}

export const EMPTY_QUEUE: Queue = {
  items: [],
  unshuffledItems: null,
  currentIndex: -1,
  source: null,
  isEdited: false,
};
