import { createEmitter } from '../../src/lib/createEmitter';
import type { KeyboardInput, KeyCombination, KeyPress } from '../../src/platform/KeyboardInput';

const TABBABLE_SELECTOR = ':is(button, input, textarea, a[href], [tabindex]):not([tabindex="-1"])';

interface FocusTrap {
  container: HTMLElement;
  returnTarget: EventTarget | null;
}

/** The preview's keyboard. In a browser, a React Native view's ref is its DOM element. */
export function createDomKeyboardInput(): KeyboardInput {
  const presses = createEmitter<KeyPress>();
  let consumedKeys: readonly KeyCombination[] = [];
  let focusTraps: FocusTrap[] = [];
  let inertElements: HTMLElement[] = [];
  let isInTouchMode = true;
  let previousFocus: EventTarget | null = null;

  /** As on Android, a control takes no focus between a tap and the next key press. */
  function focusElement(element: HTMLElement): void {
    const target = element.matches(TABBABLE_SELECTOR) ? element : listTabbables(element)[0];
    if (!isInTouchMode) target?.focus({ preventScroll: true });
  }

  function handleKeyEvent(event: KeyboardEvent): void {
    isInTouchMode = false;
    const key = consumedKeys.find((consumedKey) => consumedKey === formatKeyCombination(event));
    const isTyping = (event.target as Element).matches('input, textarea');
    if (!key || (isTyping && key !== 'Escape')) return;
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown') presses.emitEvent({ key, isRepeat: event.repeat });
  }

  function setFocusTraps(traps: FocusTrap[]): void {
    focusTraps = traps;
    for (const element of inertElements) element.inert = false;
    inertElements = listElementsOutside(traps.at(-1)?.container).filter(({ inert }) => !inert);
    for (const element of inertElements) element.inert = true;
  }

  window.addEventListener('pointerdown', () => (isInTouchMode = true), { capture: true });
  window.addEventListener('focusin', (event) => (previousFocus = event.relatedTarget));
  window.addEventListener('keydown', handleKeyEvent, { capture: true });
  window.addEventListener('keyup', handleKeyEvent, { capture: true });

  return {
    setConsumedKeys(keys) {
      consumedKeys = keys;
    },
    addKeyListener: presses.addListener,
    focusView(view) {
      const element = view as HTMLElement;
      const trap = focusTraps.at(-1);
      if (trap && !trap.container.contains(element)) trap.returnTarget = element;
      else focusElement(element);
    },
    focusViewAfter(view) {
      const container = view as HTMLElement;
      const outside = listTabbables(document.body).filter((item) => !container.contains(item));
      const following = outside.find(
        (item) => container.compareDocumentPosition(item) & Node.DOCUMENT_POSITION_FOLLOWING,
      );
      (following ?? outside[0])?.focus();
    },
    trapFocus(view) {
      const container = view as HTMLElement;
      // A field with autoFocus has already taken focus.
      const hasFocus = container.contains(document.activeElement);
      const trap = { container, returnTarget: hasFocus ? previousFocus : document.activeElement };
      setFocusTraps([...focusTraps, trap]);
      if (!hasFocus) focusElement(container);
      return () => {
        setFocusTraps(focusTraps.filter((other) => other !== trap));
        if (trap.returnTarget instanceof HTMLElement && trap.returnTarget !== document.body) {
          focusElement(trap.returnTarget);
        }
      };
    },
  };
}

function formatKeyCombination(event: KeyboardEvent): string {
  const modifiers = [
    event.ctrlKey && 'Ctrl',
    event.altKey && 'Alt',
    event.shiftKey && 'Shift',
    event.metaKey && 'Meta',
  ];
  return [...modifiers.filter(Boolean), event.code.replace(/^(Key|Digit)/, '')].join('+');
}

function listTabbables(container: HTMLElement): HTMLElement[] {
  return [...container.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR)].filter(
    (element) =>
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[inert], [aria-hidden="true"], :disabled'),
  );
}

/** The siblings of `element` and of each of its ancestors. */
function listElementsOutside(element: HTMLElement | undefined): HTMLElement[] {
  const parent = element?.parentElement;
  if (!parent || element === document.body) return [];
  const siblings = [...parent.children].filter((child) => child !== element) as HTMLElement[];
  return [...siblings, ...listElementsOutside(parent)];
}
