import type { Unsubscribe } from '../lib/createEmitter';

export const KEY_NAMES = [
  'Space',
  'Escape',
  'Delete',
  'ContextMenu',
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'PageUp',
  'PageDown',
  'Home',
  'End',
  'F6',
  'F10',
  'F',
  'R',
  'S',
  'Z',
  '1',
  '2',
  '3',
  '4',
  '5',
] as const;

export type KeyName = (typeof KEY_NAMES)[number];

export type KeyCombination = KeyName | `${'Ctrl' | 'Alt' | 'Shift'}+${KeyName}`;

export interface KeyPress {
  key: KeyCombination;
  /** True for the presses that the system generates while the key is held. */
  isRepeat: boolean;
}

/** The value of a mounted React Native view's ref. */
export type ViewInstance = object;

/** The hardware keyboard, and the focus that it shares with the screen reader. */
export interface KeyboardInput {
  /**
   * Replaces the set of keys that go to the listeners instead of the focused view. While a text
   * field has focus, only Escape is consumed.
   */
  setConsumedKeys(keys: readonly KeyCombination[]): void;
  addKeyListener(listener: (press: KeyPress) => void): Unsubscribe;
  /**
   * Gives keyboard and screen-reader focus to `view`, or to its first focusable descendant. A view
   * outside the active focus trap receives focus when that trap is removed.
   */
  focusView(view: ViewInstance): void;
  /** Moves keyboard focus to the first control that follows `container` and its descendants. */
  focusViewAfter(container: ViewInstance): void;
  /**
   * Moves focus into `container` and makes every other view unreachable. Traps nest. The returned
   * function removes the trap and returns focus to the view that had it.
   */
  trapFocus(container: ViewInstance): () => void;
}
