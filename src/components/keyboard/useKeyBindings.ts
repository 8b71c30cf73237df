import { useLayoutEffect, useRef } from 'react';

import type { KeyCombination } from '../../platform/KeyboardInput';
import type { KeyBindings } from '../../services/keyboard/createKeyboardService';
import { useServices } from '../ServicesContext';

/**
 * Handles the keys of `bindings` while `isEnabled`. The most recently enabled binding of a key
 * wins; a `null` handler releases the key to the system, and an `undefined` one is no binding.
 * `bindings` needs no memoization: a new handler keeps the priority of the one it replaces.
 */
export function useKeyBindings(bindings: KeyBindings, isEnabled = true): void {
  const { keyboard } = useServices();
  const latestBindings = useRef(bindings);
  useLayoutEffect(() => {
    latestBindings.current = bindings;
  });

  const keySignature = Object.entries(bindings)
    .map(([key, handler]) => `${key}:${typeof handler}`)
    .join();

  useLayoutEffect(() => {
    if (!isEnabled) return undefined;
    const stableBindings: KeyBindings = {};
    for (const key of Object.keys(latestBindings.current) as KeyCombination[]) {
      const handler = latestBindings.current[key];
      if (handler === null) stableBindings[key] = null;
      if (handler) stableBindings[key] = () => latestBindings.current[key]?.();
    }
    return keyboard.addBindings(stableBindings);
  }, [keyboard, isEnabled, keySignature]);
}
