import { createContext } from 'react';

export interface ReorderRow {
  /** Each command is undefined where it is not possible, such as `moveUp` on the first row. */
  startDrag?: () => void;
  moveUp?: () => void;
  moveDown?: () => void;
  remove?: () => void;
}

/** Null outside a `ReorderList`. */
export const ReorderRowContext = createContext<ReorderRow | null>(null);
