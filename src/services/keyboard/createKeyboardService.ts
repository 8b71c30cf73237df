import type { Unsubscribe } from '../../lib/createEmitter';
import type { KeyboardInput, KeyCombination } from '../../platform/KeyboardInput';

/** A `null` handler releases the key to the system, whatever an earlier binding does with it. */
export type KeyBindings = Partial<Record<KeyCombination, (() => void) | null>>;

export interface KeyboardService extends Pick<
  KeyboardInput,
  'focusView' | 'focusViewAfter' | 'trapFocus'
> {
  /** For each key, the most recently added binding wins. */
  addBindings(bindings: KeyBindings): Unsubscribe;
}

/** Holding any other key runs its handler once, so that Space or Delete cannot run away. */
const REPEATING_KEYS: ReadonlySet<KeyCombination> = new Set([
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'Alt+ArrowUp',
  'Alt+ArrowDown',
  'PageUp',
  'PageDown',
]);

export function createKeyboardService({
  keyboardInput,
}: {
  keyboardInput: KeyboardInput;
}): KeyboardService {
  const bindingLayers = new Set<KeyBindings>();
  let activeBindings: KeyBindings = {};

  function updateActiveBindings(): void {
    activeBindings = Object.assign({}, ...bindingLayers);
    const keys = Object.keys(activeBindings) as KeyCombination[];
    keyboardInput.setConsumedKeys(keys.filter((key) => activeBindings[key]));
  }

  keyboardInput.addKeyListener(({ key, isRepeat }) => {
    if (!isRepeat || REPEATING_KEYS.has(key)) activeBindings[key]?.();
  });

  return {
    addBindings(bindings) {
      const layer = { ...bindings };
      bindingLayers.add(layer);
      updateActiveBindings();
      return () => {
        bindingLayers.delete(layer);
        updateActiveBindings();
      };
    },
    focusView: (view) => keyboardInput.focusView(view),
    focusViewAfter: (container) => keyboardInput.focusViewAfter(container),
    trapFocus: (container) => keyboardInput.trapFocus(container),
  };
}
