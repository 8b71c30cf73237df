import { createEmitter } from '../../src/lib/createEmitter';
import type {
  KeyboardInput,
  KeyCombination,
  KeyPress,
  ViewInstance,
} from '../../src/platform/KeyboardInput';

export interface FakeKeyboardInput extends KeyboardInput {
  /** Returns whether the app consumed the key. */
  pressKey(key: KeyCombination, options?: { isRepeat: boolean }): boolean;
  setTextFieldFocused(isFocused: boolean): void;
  /** The argument of the latest `focusView` call. */
  getFocusedView(): ViewInstance | null;
  /** The argument of the latest `focusViewAfter` call. */
  getSkippedContainer(): ViewInstance | null;
  getFocusTrapCount(): number;
}

export function createFakeKeyboardInput(): FakeKeyboardInput {
  const presses = createEmitter<KeyPress>();
  const focusTraps = new Set<ViewInstance>();
  let consumedKeys: readonly KeyCombination[] = [];
  let isTextFieldFocused = false;
  let focusedView: ViewInstance | null = null;
  let skippedContainer: ViewInstance | null = null;

  return {
    setConsumedKeys(keys) {
      consumedKeys = keys;
    },
    addKeyListener: presses.addListener,
    focusView(view) {
      focusedView = view;
    },
    focusViewAfter(container) {
      skippedContainer = container;
    },
    trapFocus(container) {
      focusTraps.add(container);
      return () => void focusTraps.delete(container);
    },
    pressKey(key, { isRepeat } = { isRepeat: false }) {
      const isConsumed = consumedKeys.includes(key) && (!isTextFieldFocused || key === 'Escape');
      if (isConsumed) presses.emitEvent({ key, isRepeat });
      return isConsumed;
    },
    setTextFieldFocused(isFocused) {
      isTextFieldFocused = isFocused;
    },
    getFocusedView: () => focusedView,
    getSkippedContainer: () => skippedContainer,
    getFocusTrapCount: () => focusTraps.size,
  };
}
